import { useState, type ComponentProps, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Touchable } from './Touchable';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

/** A Touchable that shrinks on a short spring while it is pressed. */
export function SpringTouchable({
  style,
  disabled,
  ...props
}: ComponentProps<typeof Touchable>): ReactElement {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : 0.96;

  function animateTo(toValue: number): void {
    Animated.spring(pressProgress, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  const pressStyle = {
    opacity: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.8] }),
    transform: [{ scale: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedScale] }) }],
  };
  return (
    <SpringPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, disabled ? styles.disabled : pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
