import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDirection } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { TOUCH_TARGET } from '@/shared/theme';
import { Touchable } from '@/shared/ui';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Shorter than that of the row's swipe to reply, so that a drag on the waveform activates first.
const ACTIVATION_DISTANCE = 8;

type SeekBarProps = {
  levels: number[];
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  onLongPress?: () => void;
};

/** A waveform that seeks on a tap, or at the end of a drag. */
export function SeekBar({ levels, positionMs, durationMs, onSeek, onLongPress }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const isMirrored = useDirection() === 'rtl';
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number>();
  const pressX = useRef(0);
  // The end of a drag can also be reported as a press.
  const hasDragged = useRef(false);

  function clampPosition(newPositionMs: number): number {
    return Math.min(Math.max(newPositionMs, 0), durationMs);
  }

  function convertToPosition(x: number): number {
    return clampPosition((isMirrored ? 1 - x / width : x / width) * durationMs);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => (hasDragged.current = false))
    .onStart(() => (hasDragged.current = true))
    .onUpdate(({ x }) => setDragPositionMs(convertToPosition(x)))
    .onEnd(({ x }) => onSeek(convertToPosition(x)))
    .onFinalize(() => setDragPositionMs(undefined));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Touchable
          role="slider"
          aria-label={t('media.voice.position')}
          aria-valuemin={0}
          aria-valuemax={durationMs / 1000}
          aria-valuenow={Math.floor(positionMs / 1000)}
          aria-valuetext={formatSeconds(positionMs / 1000)}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(
              clampPosition(
                positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
              ),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onPressIn={({ nativeEvent }) => (pressX.current = nativeEvent.locationX ?? 0)}
          onPress={() => !hasDragged.current && onSeek(convertToPosition(pressX.current))}
          onLongPress={onLongPress}
          style={styles.track}
        >
          <Waveform levels={levels} progress={(dragPositionMs ?? positionMs) / durationMs} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minWidth: TOUCH_TARGET },
  track: { height: TOUCH_TARGET, justifyContent: 'center' },
});
