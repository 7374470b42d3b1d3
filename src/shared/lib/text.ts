export type Direction = 'ltr' | 'rtl';

const ARABIC_SCRIPT = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const RTL_LETTER = /[\u05d0-\u05ea\u0621-\u064a\u066e-\u06d3\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc\u200f]/;
const LTR_LETTER = /[a-zA-Z\u00c0-\u052f\u0900-\u1fff\u3040-\ud7af\u200e]/;
const STRONG_CHARACTER = new RegExp(`${RTL_LETTER.source}|${LTR_LETTER.source}`);
const ISOLATES_AND_LEADING_MENTIONS = /^(\s*@[\w.-]+)+|\u2068[^\u2069]*\u2069/g;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT.test(text);
}

/** The direction of the first strong character outside isolates and leading mentions, if there is one. */
export function getTextDirection(text: string): Direction | null {
  const character = STRONG_CHARACTER.exec(text.replace(ISOLATES_AND_LEADING_MENTIONS, ''))?.[0];
  if (character === undefined) {
    return null;
  }
  return RTL_LETTER.test(character) ? 'rtl' : 'ltr';
}

/** Keeps the direction of a name from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function toArabicDigits(text: string): string {
  return text.replace(/(\d)\.(?=\d)/g, '$1٫').replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
}

/** Accepts Arabic-Indic and Persian digits, and the Arabic decimal separator. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16)).replace(/٫/g, '.');
}

/** For filtering short local lists of names: ignores case, spaces, diacritics and hamza forms. */
export function foldText(text: string): string {
  const baseLetters = text.normalize('NFKD').replace(/[\s\u0300-\u036f\u0640\u064b-\u065f]/g, '');
  return toLatinDigits(baseLetters).toLowerCase().replace(/ة/g, 'ه').replace(/ى/g, 'ي');
}
