import AxeBuilder from '@axe-core/playwright';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';

const MIN_TARGET_SIZE = 44;
const TEXTS_BY_LANGUAGE = { ar: listTexts(ar), en: listTexts(en) };

function listTexts(translations) {
  return typeof translations === 'string' ? [translations] : Object.values(translations).flatMap(listTexts);
}

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Checks the targets and the app's own texts. Users' text, such as a name, may end in an ellipsis. */
export async function listLayoutFaults(page, language) {
  const { controls, texts } = await page.evaluate(measureScreen);
  const ownTexts = new Set(TEXTS_BY_LANGUAGE[language]);
  const isUntranslated = text => TEXTS_BY_LANGUAGE.en.includes(text) && !ownTexts.has(text);
  const faults = [
    ...controls.filter(({ role }) => !role).map(({ label }) => `no role: ${label}`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(({ label, width, height }) => `target of ${width}x${height}: ${label}`),
    ...controls.filter(({ label }) => isUntranslated(label)).map(({ label }) => `untranslated: ${label}`),
    ...texts.filter(({ text }) => isUntranslated(text)).map(({ text }) => `untranslated: ${text}`),
    ...texts
      .filter(({ text, isTruncated }) => isTruncated && ownTexts.has(text))
      .map(({ text }) => `truncated: ${text}`),
    ...texts.filter(({ isOffScreen }) => isOffScreen).map(({ text }) => `off screen: ${text}`),
  ];
  return [...new Set(faults)];
}

/** Runs in the page. */
function measureScreen() {
  // The `dialog` and `details` elements are the preview's stand-ins for the system's prompt and tray.
  const listVisible = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [inert], dialog, details'),
    );
  const scrollsHorizontally = element =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsHorizontally(element.parentElement));

  function measureControl(element) {
    return {
      role: element.role ?? (element.matches('div') ? null : element.localName),
      label: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    };
  }

  function measureText(element) {
    const { left, right } = element.getBoundingClientRect();
    return {
      text: element.textContent,
      isTruncated:
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2),
      isOffScreen: (left < -1 || right > innerWidth + 1) && !scrollsHorizontally(element),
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
        .filter(element => !element.querySelector('div'))
        .map(measureText),
      ...listVisible('input:placeholder-shown').map(measurePlaceholder),
    ],
  };
}
