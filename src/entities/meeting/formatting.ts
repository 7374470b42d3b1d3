import type { Formatters } from '@/shared/i18n';

type TimeRange = { startAt: string; endAt: string };

export function formatTimeRange({ formatTime }: Formatters, { startAt, endAt }: TimeRange): string {
  return `${formatTime(startAt)}–${formatTime(endAt)}`;
}
