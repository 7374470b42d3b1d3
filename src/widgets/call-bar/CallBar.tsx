import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CallStatus, getSubjectTitle, useCallManager, type CallSession } from '@/features/calling';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, IconButton, Text, Touchable } from '@/shared/ui';

export function CallBar({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const callManager = useCallManager();
  const { subject, phase } = useStore(session.store);
  const isMuted = useStore(session.room.store, room => room.isMuted);
  const isCameraOn = useStore(session.room.store, room => room.cameraTrack !== null);
  const title = getSubjectTitle(subject);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('meetings.call.returnTo', { title })}
        onPress={() => callManager.expand()}
        style={styles.summary}
      >
        <Icon name={isCameraOn ? 'video' : 'phone-call'} size={20} color="background" />
        <View style={styles.texts}>
          <Text variant="title" color="background" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <CallStatus session={session} variant="caption" color="background" maxFontSizeMultiplier={1.3} />
        </View>
      </Touchable>
      {phase !== 'incoming' && (
        <IconButton
          variant="filled"
          icon={isMuted ? 'mic-off' : 'mic'}
          label={t(isMuted ? 'meetings.call.unmute' : 'meetings.call.mute')}
          onPress={() => session.devices.toggleMute()}
        />
      )}
      <IconButton
        variant="danger"
        icon="phone"
        label={t('meetings.call.hangUp')}
        onPress={() => session.hangUp()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: 12,
    marginTop: 6,
    paddingEnd: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.foreground,
  },
  summary: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 14 },
  texts: { flex: 1 },
}));
