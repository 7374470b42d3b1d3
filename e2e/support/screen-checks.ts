import AxeBuilder from '@axe-core/playwright';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { measureScreen } from './measure-screen';

const MIN_TARGET_SIZE = 44;
const MIN_FONT_SIZE = 9;
const TEMPLATES = {
  ar: new Set(listStrings(ar).map(toTemplate)),
  en: new Set(listStrings(en).map(toTemplate)),
};

/** Replaces each placeholder or number with `#`, so that "3 pages" matches "{{count}} pages". */
function toTemplate(text) {
  return text.replace(/\{\{.*?\}\}|\p{Nd}+/gu, '#');
}

/** Every string in a JSON value, at any depth. */
export function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

function isTranslation(text, language) {
  return TEMPLATES[language].has(toTemplate(text));
}

function isUntranslated(text, language) {
  return isTranslation(text, language === 'ar' ? 'en' : 'ar') && !isTranslation(text, language);
}

function listControlFaults({ role, label, width, height }) {
  return [
    !role && `no role: ${label}`,
    !label && `no label: ${role} of ${width}x${height}`,
    Math.min(width, height) < MIN_TARGET_SIZE && `target of ${width}x${height}: ${label}`,
  ];
}

/** Users' text, such as a name, may end in an ellipsis or break inside a word. The app's own may not. */
function listTextFaults({ text, fontSize, isTruncated, isClipped, crossesBorder, hasBrokenWord }, language) {
  const isOwnText = isTranslation(text, language);
  return [
    isOwnText && isTruncated && `truncated: ${text}`,
    isOwnText && hasBrokenWord && `broken word: ${text}`,
    isOwnText && fontSize < MIN_FONT_SIZE && `font size of ${fontSize}: ${text}`,
    isClipped && `clipped: ${text}`,
    crossesBorder && `outside its border: ${text}`,
  ];
}

/** `contentTexts` are data in either language, even where one equals a translation. */
export async function listLayoutFaults(page, language, contentTexts = []) {
  const { controls, texts } = await page.evaluate(measureScreen);
  const untranslatedTexts = [...controls.map(({ label }) => label), ...texts.map(({ text }) => text)].filter(
    text => isUntranslated(text, language) && !contentTexts.includes(text),
  );
  const faults = [
    ...untranslatedTexts.map(text => `untranslated: ${text}`),
    ...controls.flatMap(listControlFaults),
    ...texts.flatMap(text => listTextFaults(text, language)),
  ];
  return [...new Set(faults.filter(Boolean))];
}

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
