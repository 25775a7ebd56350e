import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useCardDrag } from '../hooks/useCardDrag.js';
import { findReturnedCard } from '../store/createCardSlice.js';
import { useSwipeState } from '../store/swipeStore.js';
import { CardControl } from './CardControl.jsx';
import { SwipeIndicator } from './SwipeIndicator.jsx';
import { SWIPE_ACTIONS } from '@wiama/common/enums.js';

const MAX_TILT_DEGREES = 15;
const COVERED_SCALE = 0.94;
const COVERED_OFFSET_Y = -9;

/**
 * The card at `stackIndex`, where 0 is the top. Its `ref` has `startSwipe(action)`.
 * @param {object} props.topDrag A shared `{userId, progress}`. The top card writes it, and the next
 *   card grows with it. `userId` keeps the progress of a card that has left from applying.
 */
export function SwipeableCard(props) {
  const { ref, profile, stackIndex, topUserId, topDrag, cardWidth } = props;
  const { userId } = profile;
  const isTop = stackIndex === 0;
  const isOnline = useIsOnline();
  const returnedAction = useSwipeState(state => findReturnedCard(state, userId)?.action);
  const { dragGesture, offset, progressByAction, startSwipe } = useCardDrag({
    testId: `card-drag-${userId}`,
    cardWidth,
    entryAction: isTop ? returnedAction : undefined,
    isEnabled: isTop && isOnline,
    allowedActions: props.allowedActions,
    onSwipe: action => props.onSwipe(profile, action),
  });

  useImperativeHandle(ref, () => ({ startSwipe }));

  useAnimatedReaction(
    () => Math.max(...Object.values(progressByAction.get())),
    progress => {
      if (isTop) {
        topDrag.set({ userId, progress });
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const drag = topDrag.get();
    const isGrowing = stackIndex === 1 && drag.userId === topUserId;
    // After Undo, the previous top card keeps its size until the returned one has written topDrag.
    const growth = isGrowing ? drag.progress : Number(isTop || drag.userId === userId);
    const { x, y } = offset.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y + interpolate(growth, [0, 1], [COVERED_OFFSET_Y, 0]) },
        { rotate: `${clamp(x / cardWidth, -1, 1) * MAX_TILT_DEGREES}deg` },
        { scale: interpolate(growth, [0, 1], [COVERED_SCALE, 1]) },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        testID={`card-${userId}`}
        aria-hidden={!isTop}
        style={[styles.card, isTop ? SHADOWS.card : styles.covered, animatedStyle]}
      >
        <CardControl profile={profile} isDisabled={!isTop} onAction={startSwipe} />
        {isTop &&
          SWIPE_ACTIONS.map(action => (
            <SwipeIndicator key={action} action={action} progressByAction={progressByAction} />
          ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { ...StyleSheet.absoluteFill, borderRadius: RADII.card, transformOrigin: 'top' },
  covered: { pointerEvents: 'none' },
});
