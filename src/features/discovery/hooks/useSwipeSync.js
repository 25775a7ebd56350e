import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { reloadQuery } from '../../../services/http/reloadQuery.js';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { applyStoredSwipe, refreshCandidateStatuses } from '../profileLists.js';
import { listPendingSwipes, useSwipeStore } from '../store/swipeStore.js';
import { useProfileRemover } from './useProfileRemover.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

// Other members cause these reloads, so they must not be able to exhaust this member's rate limit.
const LIKES_RELOAD_INTERVAL_MS = 3000;

function useIncomingLikeSync() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const swipeStore = useSwipeStore();
  const wasDisconnectedRef = useRef(false);
  const { mutate: refreshCards } = useMutation({
    mutationFn: () =>
      refreshCandidateStatuses({ httpClient, queryClient }, swipeStore.getState().swipedUserIds),
    scope: { id: 'candidateStatuses' },
  });
  const reloadLikes = useThrottledCallback(() => {
    reloadQuery(queryClient, QUERY_KEYS.likes);
    refreshCards();
  }, LIKES_RELOAD_INTERVAL_MS);

  useSocketEvent(SOCKET_EVENTS.likesChanged, reloadLikes);
  useSocketEvent('disconnect', () => {
    wasDisconnectedRef.current = true;
  });
  useSocketEvent('connect', () => {
    if (wasDisconnectedRef.current) {
      reloadLikes();
    }
  });
}

/** Applies incoming likes, and what the member does on another phone, to the lists and the counter. */
export function useSwipeSync() {
  const queryClient = useQueryClient();
  const swipeStore = useSwipeStore();
  const { markMatched, markSwiped, settleSwipe } = swipeStore.getState();

  useIncomingLikeSync();
  useMemberRemovalListener(useProfileRemover());

  useSocketEvent(SOCKET_EVENTS.swipeChanged, ({ userId, action, quota }) => {
    // The event can precede this phone's own response, and `quota` already counts that swipe.
    const pendingSwipes = listPendingSwipes(swipeStore.getState(), userId);
    const ownSwipe = pendingSwipes.find(swipe => swipe.action === action);
    settleSwipe(ownSwipe, quota);
    markSwiped(userId);
    applyStoredSwipe(queryClient, { userId, action });
  });

  useSocketEvent(SOCKET_EVENTS.matchNew, ({ match }) => {
    const { userId } = match.member;
    markSwiped(userId);
    markMatched(userId);
    applyStoredSwipe(queryClient, { userId, action: 'like' });
  });
}
