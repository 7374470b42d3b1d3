import { useMemo } from 'react';
import { useFormatters } from '@/shared/i18n';

/** `getCalendarDay` with a cache. Each new message rebuilds the whole timeline, and `Intl` is slow. */
export function useCalendarDay(): (time: string) => string {
  const { getCalendarDay } = useFormatters();
  return useMemo(() => {
    const daysByTime = new Map<string, string>();
    return time => {
      const day = daysByTime.get(time) ?? getCalendarDay(time);
      daysByTime.set(time, day);
      return day;
    };
  }, [getCalendarDay]);
}
