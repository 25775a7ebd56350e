import { useEffect, useState } from 'react';
import { useClaim, useQueueCounts, useReleaseLease } from '../api.js';
import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import { MAX_SKIPPED_MEMBER_COUNT } from '@wiama/common/limits.js';

function createProgress(queue, claimIndex) {
  return { queue, claimIndex, skippedUserIds: [], decidedItems: [], keepsPreviousItems: false };
}

/**
 * Iterates over a moderation queue, one member at a time. Each decision is followed by a new
 * claim, which renews the lease and returns that member's remaining items as they are now.
 */
export function useReview() {
  const [progress, setProgress] = useState(() => createProgress(MODERATION_QUEUES[0], 0));
  const { queue, claimIndex, skippedUserIds } = progress;
  const claimQuery = useClaim(progress);
  const countsQuery = useQueueCounts(claimIndex);
  const { mutate: releaseLease } = useReleaseLease();
  const item = claimQuery.data?.items[0];
  const decidedItems = progress.decidedItems.filter(
    // The item on screen is listed only once the next claim has replaced it.
    decidedItem =>
      decidedItem.userId === item?.userId && decidedItem.claimIndex < claimQuery.data.claimIndex,
  );

  useEffect(() => () => releaseLease(), [releaseLease]);

  function claimAgain(changes) {
    setProgress({ ...progress, ...changes, claimIndex: claimIndex + 1, keepsPreviousItems: true });
  }

  function closeItem(decision) {
    claimAgain({
      currentUserId: item.userId,
      decidedItems: decision ? [...decidedItems, { ...item, decision, claimIndex }] : decidedItems,
    });
  }

  function skipMember() {
    claimAgain({
      currentUserId: undefined,
      skippedUserIds: [...skippedUserIds, item.userId].slice(-MAX_SKIPPED_MEMBER_COUNT),
    });
  }

  return {
    queue,
    claimQuery,
    countsQuery,
    decidedItems,
    hasSkippedMembers: skippedUserIds.length > 0,
    selectQueue: selectedQueue => setProgress(createProgress(selectedQueue, claimIndex + 1)),
    closeItem,
    skipMember,
  };
}
