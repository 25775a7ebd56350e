import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPENING_DURATION_MS = 300;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;

/**
 * Slides a sheet in, moves it with a downward drag while `isDraggable`, and calls `onClose` after a
 * long or fast one. It uses no `entering` animation, because Reanimated 4.5 drops the last frame of
 * those: after a stall, the sheet would stay too low.
 */
export function useSheetMotion({ isDraggable, onClose }) {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: OPENING_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .enabled(isDraggable)
    .activeOffsetY(8)
    .onUpdate(event => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withSpring(0));
      }
    });

  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
  return { dragGesture, sheetStyle, backdropStyle };
}
