import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Formatters } from '@/shared/i18n';
import { getWeekdayIndex } from '@/shared/lib';

/** Days are `YYYY-MM-DD`, and both bounds are inclusive. */
export type Week = { weekStart: string; weekEnd: string };

const DAY_FORMAT = 'yyyy-MM-dd';

export function shiftDay(day: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(day), dayCount), DAY_FORMAT);
}

export function getCalendarWeek(day: string, firstWeekday: number): Week {
  const weekStart = shiftDay(day, -getWeekdayIndex(day, firstWeekday));
  return { weekStart, weekEnd: shiftDay(weekStart, 6) };
}

export function isDayInWeek(day: string, week: Week): boolean {
  return week.weekStart <= day && day <= week.weekEnd;
}

export function listWeekDays({ weekStart, weekEnd }: Week): string[] {
  return eachDayOfInterval({ start: parseISO(weekStart), end: parseISO(weekEnd) }).map(date =>
    lightFormat(date, DAY_FORMAT),
  );
}

/** 10 – 16 Jan, or 31 Jan – 6 Feb. */
export function formatWeek({ weekStart, weekEnd }: Week, { formatDate }: Formatters): string {
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const start = formatDate(weekStart, { day: 'numeric', month: isOneMonth ? undefined : 'short' });
  return `${start} – ${formatDate(weekEnd)}`;
}

export function sumMinutes(items: { minutes: number }[]): number {
  return items.reduce((total, item) => total + item.minutes, 0);
}
