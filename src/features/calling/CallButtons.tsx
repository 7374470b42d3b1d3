import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/shared/api';
import { IconButton } from '@/shared/ui';
import { useCallManager } from './call-manager';

/** The audio and video call actions of a ScreenHeader. */
export function CallButtons({ peer }: { peer: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const callManager = useCallManager();
  return (
    <>
      <IconButton
        icon="phone"
        label={t('meetings.call.audio')}
        onPress={() => callManager.placeCall(peer, 'audio')}
      />
      <IconButton
        icon="video"
        label={t('meetings.call.video')}
        onPress={() => callManager.placeCall(peer, 'video')}
      />
    </>
  );
}
