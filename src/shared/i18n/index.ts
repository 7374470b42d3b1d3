export { translateError } from './errors';
export { setShowsHijriDate, setTimeZone, useFormatters } from './formatters';
export type { Formatters } from './formatters';
export { convertToHijri } from './hijri';
export { i18n } from './i18n';
