import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useAccount } from '../../account/api.js';
import { addQuotaUsage, selectLatestQuota } from '../quota.js';
import { createCardSlice } from './createCardSlice.js';

const storeByAccountScope = new WeakMap();

function createSwipeStore(initialQuota) {
  const lastRequestByUserId = new Map();

  return createStore(set => ({
    ...createCardSlice(set),
    // The quota that the server last reported, and the variables of each swipe in flight.
    confirmedQuota: initialQuota,
    pendingSwipes: [],

    confirmQuota(quota) {
      set(({ confirmedQuota }) => ({ confirmedQuota: selectLatestQuota(confirmedQuota, quota) }));
    },
    addPendingSwipe(swipe) {
      set(({ pendingSwipes }) => ({ pendingSwipes: [...pendingSwipes, swipe] }));
    },
    /** Removes `swipe` from the pending ones. `quota` comes from the server, unless it failed. */
    settleSwipe(swipe, quota) {
      set(({ confirmedQuota, pendingSwipes }) => ({
        confirmedQuota: quota ? selectLatestQuota(confirmedQuota, quota) : confirmedQuota,
        pendingSwipes: pendingSwipes.filter(pendingSwipe => pendingSwipe !== swipe),
      }));
    },
    /** Calls `sendRequest` after the earlier requests for `userId`, so the last choice is stored last. */
    enqueueRequest(userId, sendRequest) {
      const request = Promise.allSettled([lastRequestByUserId.get(userId)]).then(sendRequest);
      lastRequestByUserId.set(userId, request);
      return request;
    },
  }));
}

/** Returns the signed-in account's store of the discovery counter and the card stack. */
export function useSwipeStore() {
  const accountScope = useAccountScope();
  const initialQuota = useAccount(account => account.quota);
  if (!storeByAccountScope.has(accountScope)) {
    storeByAccountScope.set(accountScope, createSwipeStore(initialQuota));
  }
  return storeByAccountScope.get(accountScope);
}

/** Returns `select(state)` of the swipe store, and renders again when it changes shallowly. */
export function useSwipeState(select) {
  return useStore(useSwipeStore(), useShallow(select));
}

/** Returns the swipes on `userId` that are in flight, oldest first. */
export function listPendingSwipes({ pendingSwipes }, userId) {
  return pendingSwipes.filter(swipe => swipe.profile.userId === userId);
}

function selectQuota({ confirmedQuota, pendingSwipes }) {
  const pendingActions = pendingSwipes.filter(swipe => swipe.usesQuota).map(swipe => swipe.action);
  return addQuotaUsage(confirmedQuota, pendingActions);
}

/** Returns the day's quota, including the swipes in flight. Screens never read `account.quota`. */
export function useQuota() {
  return useSwipeState(selectQuota);
}
