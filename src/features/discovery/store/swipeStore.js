import { createStore } from 'zustand';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';

const storeByAccountScope = new WeakMap();

function createSwipeStore() {
  return createStore(set => ({
    swipedUserIds: new Set(),
    addSwipe(userId) {
      set(({ swipedUserIds }) => ({ swipedUserIds: new Set(swipedUserIds).add(userId) }));
    },
    removeSwipe(userId) {
      set(({ swipedUserIds }) => ({
        swipedUserIds: new Set([...swipedUserIds].filter(id => id !== userId)),
      }));
    },
  }));
}

/**
 * Returns the signed-in account's store of the swipes that are sent or in flight. Lists filter by
 * it, so a page that the server computed before a swipe cannot bring that profile back.
 */
export function useSwipeStore() {
  const accountScope = useAccountScope();
  if (!storeByAccountScope.has(accountScope)) {
    storeByAccountScope.set(accountScope, createSwipeStore());
  }
  return storeByAccountScope.get(accountScope);
}
