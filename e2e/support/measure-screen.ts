/** Runs in the page, so it refers to nothing outside itself. */
export function measureScreen() {
  const TOLERANCE = 1;

  // The `dialog` and `details` elements are the preview's stand-ins for the system's prompt and tray.
  function listVisible(selector) {
    return [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [inert], dialog, details'),
    );
  }

  /** Whether an ancestor or the screen's edge cuts `element` on the `axis`, where no scrolling reveals it. */
  function isClipped(element, { overflow, start, end }) {
    const box = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const value = getComputedStyle(ancestor)[overflow];
      if (value === 'auto' || value === 'scroll') {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      if (
        value !== 'visible' &&
        (box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE)
      ) {
        return true;
      }
    }
    return false;
  }

  /** `scrollWidth` is rounded, and a fraction of a point is enough for an ellipsis. */
  function isWiderThanBox(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const overflow = range.getBoundingClientRect().width - element.getBoundingClientRect().width;
    const isSingleLine = getComputedStyle(element).whiteSpace === 'nowrap';
    return element.scrollWidth > element.clientWidth || (isSingleLine && overflow > 0.05);
  }

  /** Whether `element` crosses the border of the card or button that lays it out. */
  function crossesBorder(element) {
    const box = element.getBoundingClientRect();
    for (let child = element; child.parentElement; child = child.parentElement) {
      const { borderLeftWidth, overflowX } = getComputedStyle(child.parentElement);
      if (getComputedStyle(child).position === 'absolute' || overflowX !== 'visible') {
        return false;
      }
      if (parseFloat(borderLeftWidth) > 0) {
        const bounds = child.parentElement.getBoundingClientRect();
        return box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      }
    }
    return false;
  }

  function hasBrokenWord(element) {
    const range = document.createRange();
    return [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .some(node =>
        [...node.data.matchAll(/[\p{L}\p{M}]+/gu)].some(word => {
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
        }),
      );
  }

  function measureControl(element) {
    return {
      role: element.role ?? (element.matches('div') ? null : element.localName),
      label: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    };
  }

  function measureText(element) {
    const style = getComputedStyle(element);
    // Tall Arabic glyphs overflow their line box slightly. A hidden line overflows by a whole line.
    const hasHiddenLine = element.scrollHeight - element.clientHeight >= parseFloat(style.lineHeight) * 0.75;
    return {
      text: element.textContent,
      fontSize: parseFloat(style.fontSize),
      isTruncated: style.overflowX !== 'visible' && (isWiderThanBox(element) || hasHiddenLine),
      isClipped:
        isClipped(element, { overflow: 'overflowX', start: 'left', end: 'right' }) ||
        isClipped(element, { overflow: 'overflowY', start: 'top', end: 'bottom' }),
      crossesBorder: crossesBorder(element),
      hasBrokenWord: hasBrokenWord(element),
    };
  }

  function measurePlaceholder(input) {
    const context = document.createElement('canvas').getContext('2d');
    const style = getComputedStyle(input);
    context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
    const contentWidth = input.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    return {
      text: input.placeholder,
      isTruncated: context.measureText(input.placeholder).width > contentWidth,
    };
  }

  return {
    // A link inside a sentence is a span, and WCAG exempts it from the target size.
    controls: listVisible('button, textarea, input:not([type="checkbox"]), div[tabindex="0"]').map(
      measureControl,
    ),
    texts: [
      ...listVisible('div[dir], h1[dir]')
        .filter(element => element.textContent && !element.querySelector('div'))
        .map(measureText),
      ...listVisible('input:placeholder-shown').map(measurePlaceholder),
    ],
  };
}
