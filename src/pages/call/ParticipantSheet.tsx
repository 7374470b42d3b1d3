import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useProfile } from '@/entities/account';
import { Avatar } from '@/entities/user';
import type { CallSession } from '@/features/calling';
import { Icon, ListRow, Sheet } from '@/shared/ui';

type ParticipantSheetProps = { session: CallSession; onClose: () => void };

export function ParticipantSheet({ session, onClose }: ParticipantSheetProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const room = useStore(session.room.store);
  const self = { user: profile, isMuted: room.isMuted, isCameraOn: Boolean(room.cameraTrack) };
  const members = [self, ...room.participants];
  return (
    <Sheet title={t('meetings.room.participants', { total: members.length })} onClose={onClose}>
      {members.map(({ user, isMuted, isCameraOn }) => (
        <ListRow
          key={user.id}
          title={user === profile ? t('common.you') : user.displayName}
          subtitle={isMuted ? t('meetings.room.muted') : user.title}
          leading={<Avatar user={user} />}
          trailing={
            <>
              {isCameraOn && <Icon name="video" />}
              <Icon name={isMuted ? 'mic-off' : 'mic'} color={isMuted ? 'textSecondary' : 'foreground'} />
            </>
          }
        />
      ))}
    </Sheet>
  );
}
