import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttachmentView, Waveform } from '@/entities/attachment';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { Icon, IconButton, Text } from '@/shared/ui';
import type { RecordingState } from './voice-recording';

type RecordingBarProps = { state: RecordingState; isHeld: boolean; onDiscard: () => void };

/** Covers the composer's row, up to the button at its end. */
export function RecordingBar({ state, isHeld, onDiscard }: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.bar}>
        {isHeld ? (
          <View style={styles.indicator} />
        ) : (
          <IconButton icon="trash" label={t('media.voice.discard')} onPress={onDiscard} />
        )}
        {state.draft ? (
          <View style={styles.content}>
            <AttachmentView attachment={state.draft} />
          </View>
        ) : (
          <>
            <Text role="timer" variant="title" aria-label={t('media.voice.recording')}>
              {formatSeconds(state.elapsedMs / 1000)}
            </Text>
            <View style={styles.content}>
              <Waveform levels={state.levels} />
            </View>
          </>
        )}
        {isHeld && (
          <View style={styles.hint}>
            <Icon name="chevron-left" size={16} color="textSecondary" />
            <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.hintText}>
              {t('media.voice.slideToCancel')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The composer's row grows with its text size, and its button stays at the bottom.
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.background },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 10,
    paddingEnd: 72,
  },
  indicator: { width: 12, height: 12, marginStart: 10, backgroundColor: colors.foreground },
  content: { flex: 1, overflow: 'hidden' },
  // The held button is scaled up, so the hint keeps further away from it.
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, marginEnd: 8 },
  hintText: { flexShrink: 1 },
}));
