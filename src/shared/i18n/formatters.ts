import { create } from 'zustand';
import { useLanguage, type Language } from '@/shared/appearance';
import { toArabicDigits } from '@/shared/lib';
import { convertToHijri } from './hijri';
import { i18n } from './i18n';

/** An instant, or a calendar day written as `YYYY-MM-DD`. */
type DateValue = string | number | Date;

const DAY_MS = 86_400_000;
const CALENDAR_DAY = /^\d{4}-\d\d-\d\d$/;

const useCalendarStore = create(() => ({ timeZone: 'Asia/Riyadh', showsHijriDate: false }));

/** Times and days are shown in the organization's time zone, wherever the phone is. */
export function setTimeZone(timeZone: string): void {
  useCalendarStore.setState({ timeZone });
}

export function setShowsHijriDate(showsHijriDate: boolean): void {
  useCalendarStore.setState({ showsHijriDate });
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export type Formatters = {
  /** Joins facts on one line. Arabic avoids `·`, which reads as a zero beside its digits. */
  joinParts: (...parts: (string | false | null | undefined)[]) => string;
  formatNumber: (value: number | string) => string;
  /** 09:05 */
  formatTime: (value: DateValue) => string;
  /** 4 Jan, with the year if it is not the current one; or as `options` say. */
  formatDate: (value: DateValue, options?: Intl.DateTimeFormatOptions) => string;
  /** 2 Shaban 1448, or null unless the user has turned Hijri dates on. */
  formatHijriDate: (value: DateValue) => string | null;
  /** Today, Tomorrow, Yesterday, or Monday 4 January; then the Hijri date, if it is on. */
  formatDayHeading: (value: DateValue) => string;
  /** For list rows: 09:05 today, the weekday within a week, else the date. */
  formatRecentTime: (value: DateValue) => string;
  /** 0:42, or 01:24:07 from an hour or with `showsHours`. */
  formatSeconds: (totalSeconds: number, options?: { showsHours: boolean }) => string;
  /** 7:30 */
  formatMinutes: (totalMinutes: number) => string;
  formatFileSize: (sizeBytes: number) => string;
  /** The `YYYY-MM-DD` of an instant in the organization's time zone. */
  getCalendarDay: (value: DateValue) => string;
};

function createFormatters(language: Language, timeZone: string, showsHijriDate: boolean): Formatters {
  const t = i18n.getFixedT(language);
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const locale = language === 'ar' ? 'ar-u-ca-gregory-nu-latn' : 'en-GB';

  function applyDateFormat(
    value: DateValue,
    formatLocale: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const isCalendarDay = typeof value === 'string' && CALENDAR_DAY.test(value);
    const zonedOptions = { ...options, timeZone: isCalendarDay ? 'UTC' : timeZone };
    const key = formatLocale + JSON.stringify(zonedOptions);
    const dateFormat = dateFormats.get(key) ?? new Intl.DateTimeFormat(formatLocale, zonedOptions);
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(value));
  }

  // iOS ignores the numbering system of a locale, so digits are mapped here.
  function formatNumber(value: number | string): string {
    return language === 'ar' ? toArabicDigits(String(value)) : String(value);
  }

  function getCalendarDay(value: DateValue): string {
    const text = applyDateFormat(value, 'en-GB', { day: '2-digit', month: '2-digit', year: 'numeric' });
    return text.split('/').reverse().join('-');
  }

  function getAgeInDays(value: DateValue): number {
    return (Date.parse(getCalendarDay(Date.now())) - Date.parse(getCalendarDay(value))) / DAY_MS;
  }

  function getYearOption(value: DateValue): 'numeric' | undefined {
    return getCalendarDay(value).slice(0, 4) === getCalendarDay(Date.now()).slice(0, 4)
      ? undefined
      : 'numeric';
  }

  function formatDate(value: DateValue, options?: Intl.DateTimeFormatOptions): string {
    return formatNumber(
      applyDateFormat(
        value,
        locale,
        options ?? { day: 'numeric', month: 'short', year: getYearOption(value) },
      ),
    );
  }

  function formatTime(value: DateValue): string {
    return formatNumber(applyDateFormat(value, 'en-GB', { hour: '2-digit', minute: '2-digit' }));
  }

  function joinParts(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(language === 'ar' ? '، ' : ' · ');
  }

  function formatHijriDate(value: DateValue): string | null {
    const date = showsHijriDate ? convertToHijri(getCalendarDay(value)) : null;
    const monthNames = t('common.hijriMonths', { returnObjects: true });
    return date && formatNumber(`${date.day} ${monthNames[date.monthIndex]} ${date.year}`);
  }

  return {
    formatHijriDate,
    formatNumber,
    formatDate,
    formatTime,
    getCalendarDay,
    joinParts,
    formatDayHeading(value) {
      const nearbyDays = [t('common.tomorrow'), t('common.today'), t('common.yesterday')];
      return joinParts(
        nearbyDays[getAgeInDays(value) + 1] ??
          formatDate(value, { weekday: 'long', day: 'numeric', month: 'long', year: getYearOption(value) }),
        formatHijriDate(value),
      );
    },
    formatRecentTime(value) {
      const ageInDays = getAgeInDays(value);
      if (ageInDays === 0) {
        return formatTime(value);
      }
      return formatDate(value, ageInDays > 0 && ageInDays < 7 ? { weekday: 'short' } : undefined);
    },
    formatSeconds(totalSeconds, options) {
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      const leadingUnits =
        hours > 0 || options?.showsHours ? `${padNumber(hours)}:${padNumber(minutes)}` : minutes;
      return formatNumber(`${leadingUnits}:${padNumber(Math.floor(totalSeconds) % 60)}`);
    },
    formatMinutes: totalMinutes =>
      formatNumber(`${Math.floor(totalMinutes / 60)}:${padNumber(totalMinutes % 60)}`),
    formatFileSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / 1024);
      return kilobytes < 1024
        ? t('common.kilobytes', { size: kilobytes })
        : t('common.megabytes', { size: Number((kilobytes / 1024).toFixed(1)) });
    },
  };
}

const formattersByKey = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const language = useLanguage();
  const { timeZone, showsHijriDate } = useCalendarStore();
  const key = `${language} ${timeZone} ${showsHijriDate}`;
  const formatters = formattersByKey.get(key) ?? createFormatters(language, timeZone, showsHijriDate);
  formattersByKey.set(key, formatters);
  return formatters;
}
