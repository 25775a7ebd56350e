import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useAccount } from '../../account/api.js';
import { addQuotaUsage, selectLatestQuota } from '../quota.js';

const storeByAccountScope = new WeakMap();

function createSwipeStore(initialQuota) {
  return createStore(set => ({
    // The quota that the server last reported, and the `{profile, action}` of each swipe in flight.
    confirmedQuota: initialQuota,
    pendingSwipes: [],
    // Lists filter by it, so a page that was computed before a swipe cannot restore that profile.
    swipedUserIds: new Set(),

    confirmQuota(quota) {
      set(({ confirmedQuota }) => ({ confirmedQuota: selectLatestQuota(confirmedQuota, quota) }));
    },
    reserveQuota(swipe) {
      set(({ pendingSwipes }) => ({ pendingSwipes: [...pendingSwipes, swipe] }));
    },
    /** Ends the reservation of `swipe`. `quota` comes from its response, unless it failed. */
    settleQuota(swipe, quota) {
      set(({ confirmedQuota, pendingSwipes }) => ({
        confirmedQuota: quota ? selectLatestQuota(confirmedQuota, quota) : confirmedQuota,
        pendingSwipes: pendingSwipes.filter(pendingSwipe => pendingSwipe !== swipe),
      }));
    },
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

/** Returns the signed-in account's store of the discovery counter and the swiped profiles. */
export function useSwipeStore() {
  const accountScope = useAccountScope();
  const initialQuota = useAccount(account => account.quota);
  if (!storeByAccountScope.has(accountScope)) {
    storeByAccountScope.set(accountScope, createSwipeStore(initialQuota));
  }
  return storeByAccountScope.get(accountScope);
}

function selectQuota({ confirmedQuota, pendingSwipes }) {
  const pendingActions = pendingSwipes.map(swipe => swipe.action);
  return addQuotaUsage(confirmedQuota, pendingActions);
}

/** Returns the day's quota, including the swipes in flight. Screens never read `account.quota`. */
export function useQuota() {
  return useStore(useSwipeStore(), useShallow(selectQuota));
}
