import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { listReviewSteps } from '../listReviewSteps.js';
import { DecisionActions } from './DecisionActions.jsx';
import { ItemCard } from './ItemCard.jsx';

const ICON_NAMES_BY_CAUSE = {
  cleared: 'checkmark-done',
  skipped: 'play-skip-forward-outline',
  leased: 'people-outline',
};

function ItemSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.titleBlock} />
      <SkeletonBlock style={styles.detailsBlock} />
      <SkeletonBlock style={styles.actionsBlock} />
    </Skeleton>
  );
}

// The counts include the items of skipped members and those leased to other moderators.
function getEmptyCause({ queue, countsQuery, hasSkippedMembers }) {
  if (!countsQuery.data?.[queue]) {
    return 'cleared';
  }
  return hasSkippedMembers ? 'skipped' : 'leased';
}

function EmptyQueue({ review }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.empty' });
  const { queue, countsQuery, selectQueue } = review;
  if (countsQuery.isFetching) {
    return <ItemSkeleton />;
  }
  const cause = getEmptyCause(review);
  return (
    <EmptyState
      iconName={ICON_NAMES_BY_CAUSE[cause]}
      title={t(`${cause}.title`)}
      message={t(cause === 'cleared' ? `cleared.${queue}` : `${cause}.message`)}
      action={{
        label: t(cause === 'skipped' ? 'skipped.action' : 'refresh'),
        variant: 'card',
        onPress: () => selectQueue(queue),
      }}
    />
  );
}

/** The current item of `review`, the result of useReview. */
export function QueueView({ review }) {
  const { claimQuery, decidedItems, closeItem, skipMember } = review;

  function renderClaim({ items, claimIndex }) {
    const [item] = items;
    if (!item) {
      return <EmptyQueue review={review} />;
    }
    return (
      <ItemCard
        key={`${claimIndex}:${item.id}`}
        item={item}
        steps={listReviewSteps(decidedItems, items)}
      >
        <DecisionActions
          item={item}
          isAwaitingNextItem={claimQuery.isPlaceholderData}
          onClosed={closeItem}
          onSkip={skipMember}
        />
      </ItemCard>
    );
  }

  return (
    <ProtectedContent skeleton={<ItemSkeleton />}>
      <QueryContent query={claimQuery} skeleton={<ItemSkeleton />}>
        {renderClaim}
      </QueryContent>
    </ProtectedContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.m, padding: SPACING.xl },
  titleBlock: { width: '55%', height: 20 },
  detailsBlock: { height: 240 },
  actionsBlock: { height: SIZES.button },
});
