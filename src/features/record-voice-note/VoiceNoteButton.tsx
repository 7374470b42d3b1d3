import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import type { PendingAttachment } from '@/entities/attachment';
import { useDirection } from '@/shared/appearance';
import { useServices } from '@/shared/services';
import { createThemedStyles, TOUCH_TARGET } from '@/shared/theme';
import { Icon, IconButton } from '@/shared/ui';
import { RecordingBar } from './RecordingBar';
import { useVoiceRecording } from './use-voice-recording';

const CANCEL_DISTANCE = 100;
// A release before this much audio is a tap, which goes on recording without the finger.
const MIN_HOLD_MS = 700;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

type VoiceNoteButtonProps = { conversationId: string; onRecorded: (note: PendingAttachment) => void };

/** Hold to record and release to send, or tap to record and tap to send. It is the composer row's last child. */
export function VoiceNoteButton({ conversationId, onRecorded }: VoiceNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const directionSign = useDirection() === 'rtl' ? -1 : 1;
  const recording = useVoiceRecording(conversationId);
  const state = useStore(recording.store);
  const [pressX, setPressX] = useState<number | null>(null);
  const isHeld = pressX !== null && !state.draft;
  const isActive = state.status === 'starting' || state.status === 'recording' || state.draft !== null;

  async function sendNote(): Promise<void> {
    const note = await recording.takeNote();
    if (note) {
      onRecorded(note);
    }
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    setPressX(nativeEvent.pageX);
    recording.start();
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    if (isHeld && (pressX - nativeEvent.pageX) * directionSign > CANCEL_DISTANCE) {
      setPressX(null);
      haptics.trigger('light');
      void recording.discard();
    }
  }

  function handleRelease(): void {
    setPressX(null);
    if (isHeld && state.elapsedMs >= MIN_HOLD_MS) {
      void sendNote();
    }
  }

  return (
    <>
      {isActive && <RecordingBar state={state} isHeld={isHeld} onDiscard={() => recording.discard()} />}
      {isActive && pressX === null ? (
        <IconButton icon="send" variant="filled" label={t('media.voice.send')} onPress={sendNote} />
      ) : (
        <View
          accessible
          role="button"
          aria-label={t('media.voice.record')}
          accessibilityActions={ACTIVATE_ACTIONS}
          onAccessibilityAction={() => recording.start()}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleGrant}
          onResponderMove={handleMove}
          onResponderRelease={handleRelease}
          onResponderTerminate={() => setPressX(null)}
          style={[styles.button, isHeld && styles.held]}
        >
          <Icon name="mic" color="background" />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: colors.foreground,
  },
  held: { transform: [{ scale: 1.25 }] },
}));
