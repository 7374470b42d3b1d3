import umalqura from '@umalqura/core';

type HijriDate = { day: number; monthIndex: number; year: number };

/**
 * The Umm al-Qura date of a `YYYY-MM-DD` day, or null outside the calendar's table.
 * Hermes ignores the calendar of a locale, so Intl cannot do this.
 */
export function convertToHijri(calendarDay: string): HijriDate | null {
  const localNoon = new Date(`${calendarDay}T12:00:00`);
  if (localNoon < umalqura.min.date || localNoon > umalqura.max.date) {
    return null;
  }
  const { hd, hm, hy } = umalqura(localNoon);
  return { day: hd, monthIndex: hm - 1, year: hy };
}
