import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import { getFileKey } from '@/entities/file';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, TOUCH_TARGET, useColors } from '@/shared/theme';
import { Chip, Icon, Text, Touchable } from '@/shared/ui';
import { getAttachmentFile, type AnyAttachment } from './attachment';
import { SeekBar } from './SeekBar';
import { getVoicePlayback } from './voice-playback';

type VoiceNoteViewProps = { attachment: AnyAttachment; onLongPress?: () => void };

export function VoiceNoteView({ attachment, onLongPress }: VoiceNoteViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const playback = getVoicePlayback(useAccount());
  const file = getAttachmentFile(attachment);
  const status = useStore(playback.store, state =>
    state.fileKey === getFileKey(file) ? state.status : 'paused',
  );
  const positionMs = useStore(playback.store, state =>
    state.fileKey === getFileKey(file) ? state.positionMs : 0,
  );
  const speed = useStore(playback.store, state => state.speed);
  const durationMs = (attachment.durationSec ?? 1) * 1000;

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
      <SeekBar
        levels={attachment.waveform ?? []}
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={newPositionMs => playback.seek(file, newPositionMs)}
        onLongPress={onLongPress}
      />
      <Text variant="secondary">{formatSeconds((positionMs || durationMs) / 1000)}</Text>
      {'url' in attachment && (
        <Chip
          label={t('media.voice.speed', { speed })}
          accessibilityLabel={t('media.voice.speedLabel', { speed })}
          onPress={() => playback.cycleSpeed()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, maxWidth: 300 },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  button: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    backgroundColor: colors.foreground,
  },
}));
