import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reloadAccount, useAccount } from '../../account/api.js';
import { useSwipeStore } from '../store/swipeStore.js';

const CHECK_INTERVAL_MS = 30_000;

/** Passes each quota that GET /me reports to the swipe store, and reloads it after `resetsAt`. */
export function useQuotaSync() {
  const queryClient = useQueryClient();
  const swipeStore = useSwipeStore();
  const quota = useAccount(account => account.quota);
  const { resetsAt } = quota;

  useEffect(() => {
    swipeStore.getState().confirmQuota(quota);
  }, [quota, swipeStore]);

  // The check repeats, because the phone's clock can reach midnight before the server's.
  useEffect(() => {
    const timer = setInterval(() => {
      // On iOS, timers also run during the background task.
      if (focusManager.isFocused() && Date.now() >= Date.parse(resetsAt)) {
        reloadAccount(queryClient);
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, resetsAt]);
}
