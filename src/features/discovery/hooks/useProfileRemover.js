import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { removeFromProfileLists } from '../profileLists.js';
import { useSwipeStore } from '../store/swipeStore.js';

/** Returns `removeProfile(userId)`, which drops the card, tile and row of an unavailable member. */
export function useProfileRemover() {
  const queryClient = useQueryClient();
  const { discardCard } = useSwipeStore().getState();
  return useCallback(
    userId => {
      discardCard(userId);
      removeFromProfileLists(queryClient, userId);
    },
    [discardCard, queryClient],
  );
}
