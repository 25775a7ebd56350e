import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const LONG_PRESS_DURATION_MS = 350;
const PRESSED_SCALE = 0.96;

/** Shrinks a view while it is held, then calls `onLongPress`. */
export function useLongPress(onLongPress, isEnabled) {
  const scale = useSharedValue(1);
  const gesture = Gesture.LongPress()
    .enabled(isEnabled)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onBegin(() => {
      scale.set(withTiming(PRESSED_SCALE, { duration: LONG_PRESS_DURATION_MS }));
    })
    .onStart(() => {
      scheduleOnRN(onLongPress);
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
    });
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return { gesture, pressStyle };
}
