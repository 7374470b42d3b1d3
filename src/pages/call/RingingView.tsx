import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CallStatus, type CallSession } from '@/features/calling';
import type { UserSummary } from '@/shared/api';
import { Screen, WeaveBand } from '@/shared/ui';
import { CallControls, Control, ControlRow } from './CallControls';
import { CallHeader } from './CallHeader';
import { CameraNotice } from './CameraNotice';
import { OwnTile } from './ParticipantTile';
import { PeerPortrait } from './PeerPortrait';

function AnswerControls({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { media } = session.state.subject;
  return (
    <ControlRow>
      <Control
        icon="close"
        variant="danger"
        label={t('meetings.call.decline')}
        onPress={() => session.hangUp()}
      />
      {media === 'video' && (
        <Control
          icon="video-off"
          label={t('meetings.call.audioOnly')}
          onPress={() => session.accept('audio')}
        />
      )}
      <Control
        icon={media === 'video' ? 'video' : 'phone-call'}
        variant="filled"
        label={t('meetings.call.accept')}
        onPress={() => session.accept(media)}
      />
    </ControlRow>
  );
}

export function RingingView({ session, peer }: { session: CallSession; peer: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const isIncoming = useStore(session.store, state => state.phase === 'incoming');
  const isCameraOn = useStore(session.room.store, state => state.cameraTrack !== null);
  return (
    <Screen header={<CallHeader />} offlineMessage={t('meetings.call.offline')}>
      <ScrollView contentContainerStyle={styles.content}>
        <CameraNotice session={session} />
        <PeerPortrait peer={peer}>
          <CallStatus session={session} aria-live="polite" align="center" />
        </PeerPortrait>
        {isCameraOn ? (
          <View style={styles.preview}>
            <OwnTile session={session} />
          </View>
        ) : (
          <WeaveBand />
        )}
      </ScrollView>
      {isIncoming ? (
        <AnswerControls session={session} />
      ) : (
        <CallControls session={session} hangUpLabel={t('common.cancel')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  preview: { flexGrow: 3, minHeight: 120, maxHeight: 320, marginHorizontal: 12 },
});
