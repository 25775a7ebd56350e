import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useDiscoveryQuery } from '../api.js';
import { listStackProfiles } from '../store/createCardSlice.js';
import { useSwipeState, useSwipeStore } from '../store/swipeStore.js';

const PREFETCH_CANDIDATE_COUNT = 18;
const MAX_DATA_AGE_MS = 30 * 60 * 1000;

/**
 * Returns a query result whose `data` lists the profiles that remain to be swiped on. It loads the
 * next page in advance, and `data` is undefined if the list empties before that page arrives. An
 * empty or old list is reloaded when `isVisible` turns true.
 */
export function useCandidates(isVisible) {
  const queryClient = useQueryClient();
  const query = useDiscoveryQuery();
  const { hasNextPage, fetchNextPage, dataUpdatedAt, error, isError, isFetching, refetch } = query;
  const { clearReturnedCards, setTopUserId } = useSwipeStore().getState();
  const candidates = useSwipeState(state => query.data && listStackProfiles(state, query.data));
  const candidateCount = candidates?.length;
  const topUserId = candidates?.[0]?.userId ?? null;
  const isLoaded = candidates !== undefined;
  const isForeground = useIsForeground();

  useLayoutEffect(() => {
    setTopUserId(topUserId);
  }, [setTopUserId, topUserId]);

  // A returned card need not fit the criteria of the next list.
  useEffect(() => {
    if (!isLoaded) {
      clearReturnedCards();
    }
  }, [clearReturnedCards, isLoaded]);

  // candidateCount repeats a failed request at the next swipe. dataUpdatedAt continues past a page
  // that added no candidate.
  useEffect(() => {
    if (hasNextPage && candidateCount <= PREFETCH_CANDIDATE_COUNT) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [candidateCount, dataUpdatedAt, fetchNextPage, hasNextPage]);

  const reloadIfOutdated = useEffectEvent(() => {
    if (isLoaded && Date.now() - dataUpdatedAt > MAX_DATA_AGE_MS) {
      queryClient.resetQueries({ queryKey: QUERY_KEYS.discovery });
    } else if (candidateCount === 0) {
      refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (isVisible && isForeground) {
      reloadIfOutdated();
    }
  }, [isVisible, isForeground]);

  const isWaitingForPage = candidateCount === 0 && hasNextPage;
  return {
    data: isWaitingForPage ? undefined : candidates,
    dataUpdatedAt,
    error,
    isError,
    isFetching,
    refetch: isWaitingForPage ? fetchNextPage : refetch,
  };
}
