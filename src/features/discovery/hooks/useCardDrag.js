import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

// The fraction of the card's width from which a released drag is a swipe.
const COMMIT_RATIO = 0.3;
const ACTIVATION_DISTANCE = 8;
const MIN_FLICK_VELOCITY = 800;
const MIN_FLICK_DISTANCE = 24;
const EXIT_TIMING = { duration: 220, easing: Easing.out(Easing.quad) };
const ENTRY_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
// In card widths.
const EXIT_OFFSETS = {
  like: { x: 1.5, y: 0 },
  pass: { x: -1.5, y: 0 },
  superlike: { x: 0, y: -2.2 },
};

function findReleaseAction({ translationX, velocityX }, cardWidth) {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isFlick = outwardVelocity >= MIN_FLICK_VELOCITY && distance >= MIN_FLICK_DISTANCE;
  const isLongDrag = distance >= cardWidth * COMMIT_RATIO && outwardVelocity > -MIN_FLICK_VELOCITY;
  if (!isFlick && !isLongDrag) {
    return null;
  }
  return translationX > 0 ? 'like' : 'pass';
}

/**
 * Moves one card on the UI thread, so a drag causes no React render. `startSwipe(action)` makes the
 * card leave as a released drag does.
 * @param {string} [options.entryAction] The card mounts where this action sent it, and slides back.
 * @param {string[]} options.allowedActions For any other action the card stays in the stack.
 * @param {(action: string) => boolean} options.onSwipe Called when the card has left, or at once
 *   for an action that is not allowed. If it returns false, the card is re-centred.
 */
export function useCardDrag(options) {
  const { testId, cardWidth, isEnabled, allowedActions, onSwipe } = options;
  const [entryOffset] = useState(EXIT_OFFSETS[options.entryAction]);
  const offset = useSharedValue(
    entryOffset ? { x: entryOffset.x * cardWidth, y: entryOffset.y * cardWidth } : { x: 0, y: 0 },
  );
  const exitAction = useSharedValue(null);

  useEffect(() => {
    if (entryOffset) {
      offset.set(withTiming({ x: 0, y: 0 }, ENTRY_TIMING));
    }
  }, [entryOffset, offset]);

  function restoreCard() {
    'worklet';
    exitAction.set(null);
    offset.set(withSpring({ x: 0, y: 0 }));
  }

  function finishSwipe(action) {
    if (!onSwipe(action)) {
      restoreCard();
    }
  }

  function commitAction(action) {
    'worklet';
    if (exitAction.get()) {
      return;
    }
    if (!allowedActions.includes(action)) {
      scheduleOnRN(finishSwipe, action);
      return;
    }
    exitAction.set(action);
    const { x, y } = EXIT_OFFSETS[action];
    const exitOffset = { x: x * cardWidth, y: offset.get().y + y * cardWidth };
    offset.set(withTiming(exitOffset, EXIT_TIMING, () => scheduleOnRN(finishSwipe, action)));
  }

  const dragGesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(event => {
      if (!exitAction.get()) {
        offset.set({ x: event.translationX, y: event.translationY });
      }
    })
    .onEnd((event, wasReleased) => {
      const action = wasReleased ? findReleaseAction(event, cardWidth) : null;
      if (action) {
        commitAction(action);
      } else if (!exitAction.get()) {
        restoreCard();
      }
    });

  /** For each action, from 0 at rest to 1 where a release commits it. */
  const progressByAction = useDerivedValue(() => {
    const { x, y } = offset.get();
    const getProgress = distance => clamp(distance / (cardWidth * COMMIT_RATIO), 0, 1);
    return {
      like: getProgress(x),
      pass: getProgress(-x),
      superlike: exitAction.get() === 'superlike' ? getProgress(-y) : 0,
    };
  });

  const startSwipe = action => scheduleOnUI(commitAction, action);
  return { dragGesture, offset, progressByAction, startSwipe };
}
