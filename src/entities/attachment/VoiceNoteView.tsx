import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import { getFileKey } from '@/entities/file';
import { useDirection } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, TOUCH_TARGET, useColors } from '@/shared/theme';
import { Chip, Icon, Text, Touchable } from '@/shared/ui';
import { getAttachmentFile, type AnyAttachment } from './attachment';
import { getVoicePlayback } from './voice-playback';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type VoiceNoteViewProps = { attachment: AnyAttachment; onLongPress?: () => void };

export function VoiceNoteView({ attachment, onLongPress }: VoiceNoteViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl';
  const playback = getVoicePlayback(useAccount());
  const file = getAttachmentFile(attachment);
  const status = useStore(playback.store, state =>
    state.fileKey === getFileKey(file) ? state.status : 'paused',
  );
  const positionMs = useStore(playback.store, state =>
    state.fileKey === getFileKey(file) ? state.positionMs : 0,
  );
  const speed = useStore(playback.store, state => state.speed);
  const track = useRef({ width: 1, pressX: 0 });
  const durationMs = (attachment.durationSec ?? 1) * 1000;

  function seekTo(newPositionMs: number): void {
    playback.seek(file, Math.min(Math.max(newPositionMs, 0), durationMs));
  }

  function seekToPress(): void {
    const fraction = track.current.pressX / track.current.width;
    seekTo((isMirrored ? 1 - fraction : fraction) * durationMs);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(status === 'paused' ? 'media.voice.play' : 'media.voice.pause')}
        onPress={() => (status === 'paused' ? playback.play(file) : playback.pause())}
        onLongPress={onLongPress}
        style={styles.target}
      >
        <View style={styles.button}>
          {status === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.background} />
          ) : (
            <Icon name={status === 'playing' ? 'pause' : 'play'} size={20} color="background" />
          )}
        </View>
      </Touchable>
      <Touchable
        role="slider"
        aria-label={t('media.voice.position')}
        aria-valuemin={0}
        aria-valuemax={durationMs / 1000}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={formatSeconds(positionMs / 1000)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => (track.current.pressX = nativeEvent.locationX ?? 0)}
        onPress={seekToPress}
        onLongPress={onLongPress}
        style={styles.track}
      >
        <Waveform levels={attachment.waveform ?? []} progress={positionMs / durationMs} />
      </Touchable>
      <Text variant="secondary">{formatSeconds((positionMs || durationMs) / 1000)}</Text>
      <Chip
        label={t('media.voice.speed', { speed })}
        accessibilityLabel={t('media.voice.speedLabel', { speed })}
        onPress={() => playback.cycleSpeed()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: 300 },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  button: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    backgroundColor: colors.foreground,
  },
  track: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
}));
