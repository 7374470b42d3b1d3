import { i18n, type Formatters } from '@/shared/i18n';

type TimeRange = { startAt: string; endAt: string };

export function formatTimeRange({ formatTime }: Formatters, { startAt, endAt }: TimeRange): string {
  return i18n.t('meetings.timeRange', { start: formatTime(startAt), end: formatTime(endAt) });
}
