import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { removeCandidate, useDiscoveryQuery } from '../api.js';
import { useSwipeStore } from '../store/swipeStore.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const PREFETCH_CANDIDATE_COUNT = 18;
const MAX_DATA_AGE_MS = 30 * 60 * 1000;

/**
 * Returns a query result whose `data` lists the profiles that remain to be swiped on. It loads the
 * next page in advance, and `data` is undefined if the list empties before that page arrives.
 */
export function useCandidates() {
  const queryClient = useQueryClient();
  const query = useDiscoveryQuery();
  const { hasNextPage, fetchNextPage, dataUpdatedAt, error, isError, isFetching, refetch } = query;
  const { swipedUserIds, addSwipe } = useStore(useSwipeStore());
  const candidates = query.data?.filter(profile => !swipedUserIds.has(profile.userId));
  const candidateCount = candidates?.length;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useMemberRemovalListener(userId => removeCandidate(queryClient, userId));
  // The like that made the match can come from the member's other phone.
  useSocketEvent(SOCKET_EVENTS.matchNew, ({ match }) => addSwipe(match.member.userId));

  // candidateCount repeats a failed request at the next swipe. dataUpdatedAt continues past a page
  // that added no candidate.
  useEffect(() => {
    if (hasNextPage && candidateCount <= PREFETCH_CANDIDATE_COUNT) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [candidateCount, dataUpdatedAt, fetchNextPage, hasNextPage]);

  const reloadIfOutdated = useEffectEvent(() => {
    if (candidates && Date.now() - dataUpdatedAt > MAX_DATA_AGE_MS) {
      queryClient.resetQueries({ queryKey: QUERY_KEYS.discovery });
    } else if (candidateCount === 0) {
      refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (isFocused && isForeground) {
      reloadIfOutdated();
    }
  }, [isFocused, isForeground]);

  const isWaitingForPage = candidateCount === 0 && hasNextPage;
  return {
    data: isWaitingForPage ? undefined : candidates,
    error,
    isError,
    isFetching,
    refetch: isWaitingForPage ? fetchNextPage : refetch,
  };
}
