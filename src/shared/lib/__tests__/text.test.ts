import { foldText, getTextDirection, toLatinDigits } from '../text';

it.each([
  ['@sara راجعي ملف Q3', 'rtl'],
  ['@sara @omar.h please راجع', 'ltr'],
  ['١٢٣ items', 'ltr'],
  ['\u2068Omar\u2069 يكتب', 'rtl'],
  ['12:30', null],
])('finds the direction of %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

it('reads Arabic-Indic and Persian digits', () => {
  expect(toLatinDigits('٧٫٥ ۱۲')).toBe('7.5 12');
});

it('folds the spellings of one name together', () => {
  expect(foldText('إدارة عبد الله')).toBe(foldText('اداره عبدالله'));
});
