import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/shared/api';
import { IconButton } from '@/shared/ui';
import { useCallManager } from './call-manager';

type CallButtonsProps = { peer: UserSummary; variant?: 'plain' | 'outline' };

export function CallButtons({ peer, variant }: CallButtonsProps): ReactElement {
  const { t } = useTranslation();
  const callManager = useCallManager();
  return (
    <>
      <IconButton
        icon="phone"
        variant={variant}
        label={t('meetings.call.audio')}
        onPress={() => callManager.placeCall(peer, 'audio')}
      />
      <IconButton
        icon="video"
        variant={variant}
        label={t('meetings.call.video')}
        onPress={() => callManager.placeCall(peer, 'video')}
      />
    </>
  );
}
