import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { SwipeableCard } from './SwipeableCard.jsx';
import { SwipeButtons } from './SwipeButtons.jsx';
import { UndoButton } from './UndoButton.jsx';
import { SWIPE_ACTIONS } from '@wiama/common/enums.js';

// The covered cards are mounted so that their photos load before they are shown.
const MOUNTED_CARD_COUNT = 4;
// Used until the first layout.
const ESTIMATED_CARD_WIDTH = 360;

/**
 * The first of `profiles` above the next ones, and the buttons that act on it. `swipe` and `undo` are
 * the results of useSwipe and useUndo.
 */
export function CardStack({ profiles, isVisible, swipe, undo }) {
  const { styles } = useTheme(createStyles);
  const topUserId = profiles[0].userId;
  const [cardWidth, setCardWidth] = useState(ESTIMATED_CARD_WIDTH);
  const topCardRef = useRef(null);
  const topDrag = useSharedValue({ userId: null, progress: 0 });

  function storeCardWidth({ nativeEvent: { layout } }) {
    // A hidden screen can report a width of 0.
    if (layout.width > 0) {
      setCardWidth(layout.width);
    }
  }

  const cards = profiles
    .slice(0, MOUNTED_CARD_COUNT)
    .map((profile, stackIndex) => (
      <SwipeableCard
        key={profile.userId}
        ref={stackIndex === 0 ? topCardRef : undefined}
        profile={profile}
        stackIndex={stackIndex}
        topUserId={topUserId}
        topDrag={topDrag}
        cardWidth={cardWidth}
        allowedActions={SWIPE_ACTIONS.filter(action => swipe.canSwipe(profile, action))}
        onSwipe={swipe.swipeProfile}
      />
    ));

  return (
    <>
      <View onLayout={storeCardWidth} style={styles.stack}>
        {cards.reverse()}
      </View>
      {/* The key restarts the guard, and cancels a press that began on the previous card. */}
      <View key={topUserId} style={styles.buttons}>
        <SwipeButtons
          undoButton={undo.lastSwipe && <UndoButton undo={undo} />}
          onSwipe={action => topCardRef.current.startSwipe(action)}
        />
        {isVisible && <DoubleTapGuard />}
      </View>
    </>
  );
}

export function CardStackSkeleton() {
  const { styles } = useTheme(createStyles);
  return (
    <>
      <Skeleton style={styles.stack}>
        <View style={styles.skeletonCard}>
          <SkeletonBlock style={styles.skeletonName} />
          <SkeletonBlock style={styles.skeletonDetails} />
        </View>
      </Skeleton>
      <SwipeButtons isDisabled style={styles.buttons} />
    </>
  );
}

const createStyles = colors => ({
  stack: { flex: 1, marginTop: SPACING.sm, marginHorizontal: SPACING.m },
  buttons: { marginVertical: SPACING.sm + 2 },
  skeletonCard: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.l,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  skeletonName: { width: '45%', height: 28 },
  skeletonDetails: { width: '70%', height: 16 },
});
