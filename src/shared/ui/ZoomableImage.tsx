import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const ANIMATION = { duration: 180 };

type Size = { width: number; height: number };
type Transform = { x: number; y: number; scale: number };

const IDENTITY: Transform = { x: 0, y: 0, scale: 1 };

/** Keeps the edges of the image from moving inside the viewport. */
export function clampOffset({ x, y, scale }: Transform, image: Size, viewport: Size): Transform {
  'worklet';
  const displayScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(image.width * displayScale - viewport.width, 0) / 2;
  const maxY = Math.max(image.height * displayScale - viewport.height, 0) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Multiplies the scale by `factor`, keeping the point under `focus` still. */
export function zoomAt(
  transform: Transform,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { x: focusX + (transform.x - focusX) * ratio, y: focusY + (transform.y - focusY) * ratio, scale };
}

type ZoomableImageProps = { uri: string; label: string; size?: Size; onError?: () => void };

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, size, onError }: ZoomableImageProps): ReactElement {
  const viewport = useSharedValue<Size>({ width: 1, height: 1 });
  const transform = useSharedValue(IDENTITY);

  function constrainTransform(value: Transform): Transform {
    'worklet';
    return clampOffset(value, size ?? viewport.get(), viewport.get());
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      constrainTransform(zoomAt(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport.get())),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(constrainTransform({ x: x + changeX, y: y + changeY, scale }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(focus => {
      const zoomed = constrainTransform(zoomAt(IDENTITY, DOUBLE_TAP_SCALE, focus, viewport.get()));
      transform.set(withTiming(transform.get().scale > 1 ? IDENTITY : zoomed, ANIMATION));
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.Image
          source={{ uri }}
          aria-label={label}
          accessible
          onError={onError}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, animatedStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
