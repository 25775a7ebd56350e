import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 64;

/** Moves a message to the right with the finger, and calls `onReply` if it is released far enough. */
export function useReplySwipe(onReply, isEnabled) {
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      distance.set(clamp(translationX, 0, MAX_DISTANCE));
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
    })
    .onFinalize(() => {
      distance.set(withTiming(0));
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
  });
  return { gesture, contentStyle, iconStyle };
}
