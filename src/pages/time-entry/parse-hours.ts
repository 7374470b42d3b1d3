import { toLatinDigits } from '@/shared/lib';

const HOURS_AND_MINUTES = /^(\d{0,2}):([0-5]\d)$/;
const DECIMAL_HOURS = /^(\d{1,2}\.?|\d{0,2}\.\d+)$/;

/** The minutes of `7:30`, `7.5`, `7,5` or `٧٫٥`. Null for any other form. */
export function parseHours(text: string): number | null {
  const latinText = toLatinDigits(text.trim()).replace(/[,،]/, '.');
  const clockMatch = HOURS_AND_MINUTES.exec(latinText);
  if (clockMatch) {
    return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);
  }
  return DECIMAL_HOURS.test(latinText) ? Math.round(Number(latinText) * 60) : null;
}
