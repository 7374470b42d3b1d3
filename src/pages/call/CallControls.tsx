import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { CallSession } from '@/features/calling';
import { createThemedStyles } from '@/shared/theme';
import { Icon, Text, Touchable, type IconName } from '@/shared/ui';

const ICON_COLORS = { subtle: 'foreground', filled: 'background', danger: 'onBadge' } as const;

type ControlProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Makes the control a switch, which is filled while it is on. */
  isOn?: boolean;
};

export function Control({
  icon,
  label,
  onPress,
  isOn,
  variant = isOn ? 'filled' : 'subtle',
}: ControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
      </View>
      <Text variant="caption" color="foreground" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function CallControls({
  session,
  hangUpLabel,
}: {
  session: CallSession;
  hangUpLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const { devices, room } = session;
  const isMuted = useStore(room.store, state => state.isMuted);
  const isCameraOn = useStore(room.store, state => state.cameraTrack !== null);
  const isSpeakerOn = useStore(devices.store, state => state.isSpeakerOn);
  return (
    <ControlRow>
      <Control
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t('meetings.call.mute')}
        isOn={isMuted}
        onPress={() => devices.toggleMute()}
      />
      <Control
        icon={isCameraOn ? 'video' : 'video-off'}
        label={t('meetings.call.camera')}
        isOn={isCameraOn}
        onPress={() => devices.toggleCamera()}
      />
      <Control
        icon={isSpeakerOn ? 'volume-3' : 'volume-1'}
        label={t('meetings.call.speaker')}
        isOn={isSpeakerOn}
        onPress={() => devices.toggleSpeaker()}
      />
      <Control icon="phone" variant="danger" label={hangUpLabel} onPress={() => session.hangUp()} />
    </ControlRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 20, paddingBottom: 20 },
  control: { flex: 1, alignItems: 'center', gap: 6 },
  circle: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
  subtle: { backgroundColor: colors.fillStrong },
  filled: { backgroundColor: colors.foreground },
  danger: { backgroundColor: colors.badge },
}));
