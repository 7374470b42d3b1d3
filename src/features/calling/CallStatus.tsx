import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '@/shared/i18n';
import { useNow } from '@/shared/lib';
import { Text } from '@/shared/ui';
import type { CallSession } from './call-session';

type CallStatusProps = ComponentProps<typeof Text> & { session: CallSession };

/** The phase in words, or the duration once the room is joined. */
export function CallStatus({ session, ...props }: CallStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const now = useNow(1000);
  const { phase, subject, joinedAt } = useStore(session.store);
  const isReconnecting = useStore(session.room.store, room => room.status === 'reconnecting');

  function getStatusText(): string {
    if (phase === 'incoming') {
      return t(`meetings.call.incoming.${subject.media}`);
    }
    if (joinedAt === null) {
      return t(phase === 'outgoing' ? 'meetings.call.ringing' : 'meetings.call.connecting');
    }
    return isReconnecting
      ? t('meetings.call.reconnecting')
      : formatSeconds(Math.max(0, now - joinedAt) / 1000);
  }

  return <Text {...props}>{getStatusText()}</Text>;
}
