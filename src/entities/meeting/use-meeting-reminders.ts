import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { useNotifier } from '@/entities/notification';
import { getPageItems } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { MINUTE_MS } from '@/shared/lib';
import { useMeetings } from './queries';
import { getResponse } from './status';

/** Keeps the phone's reminders equal to the meeting list, which refetches at launch and on each change. */
export function useMeetingReminders(): void {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { userId } = useAccount();
  const notifier = useNotifier();
  const { data } = useMeetings();

  useEffect(() => {
    // Without a list, the reminders of the previous launch are the best that is known.
    if (!data) {
      return;
    }
    const meetings = getPageItems(data).filter(meeting => getResponse(meeting, userId) !== 'declined');
    const reminders = meetings.map(({ id, title, startAt, reminderMin }) => {
      const timeMs = Date.parse(startAt) - reminderMin * MINUTE_MS;
      return {
        // The server's push has the same id, so the user gets one of the two.
        id: `meeting_reminder:${id}:${Math.floor(timeMs / 1000)}`,
        channel: 'meetings' as const,
        title: t('meetings.reminder.title', { title }),
        body: t('meetings.reminder.body', { day: formatDate(startAt), time: formatTime(startAt) }),
        target: { refType: 'meeting', refId: id },
        time: new Date(timeMs),
      };
    });
    void notifier.replaceScheduled('meetings', reminders);
  }, [data, formatDate, formatTime, notifier, t, userId]);
}
