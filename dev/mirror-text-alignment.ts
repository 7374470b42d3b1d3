const OPPOSITE_SIDES: Record<string, string> = { left: 'right', right: 'left' };

/** On phones, `textAlign: 'left'` on Text means the start side. This makes the browser agree. */
export function mirrorTextAlignment(): void {
  const mirroredSheet = new CSSStyleSheet();
  for (const rule of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    if (rule instanceof CSSStyleRule && rule.style.textAlign in OPPOSITE_SIDES) {
      const selector = `[data-testid='preview'][dir='rtl'] ${rule.selectorText}:not(input, textarea)`;
      mirroredSheet.insertRule(`${selector} { text-align: ${OPPOSITE_SIDES[rule.style.textAlign]} }`);
    }
  }
  document.adoptedStyleSheets.push(mirroredSheet);
}
