import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDirection } from '@/shared/appearance';
import { Icon } from '@/shared/ui';

const REPLY_DISTANCE = 56;
const ACTIVATION_DISTANCE = 16;
/** The system's back gesture starts here. */
const SCREEN_EDGE_WIDTH = 28;

type SwipeToReplyProps = { isEnabled: boolean; onReply: () => void; children: ReactNode };

/** A swipe from the start side towards the end side. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const sign = useDirection() === 'rtl' ? -1 : 1;
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ horizontal: -SCREEN_EDGE_WIDTH })
    .activeOffsetX(sign * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onUpdate(event => distance.set(Math.min(Math.max(sign * event.translationX, 0), REPLY_DISTANCE)))
    .onEnd(() => {
      if (distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
    })
    .onFinalize(() => distance.set(withTiming(0, { duration: 180 })));
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={rowStyle}>
        <View style={styles.icon}>
          <Icon name="reply" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -REPLY_DISTANCE,
    width: REPLY_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
