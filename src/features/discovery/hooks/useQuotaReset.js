import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reloadAccount, useAccount } from '../../account/api.js';

const CHECK_INTERVAL_MS = 30_000;

/**
 * Reloads the quota once its reset time has passed. It checks repeatedly, because the phone's clock
 * can reach midnight before the server's.
 */
export function useQuotaReset() {
  const queryClient = useQueryClient();
  const resetsAt = useAccount(account => account.quota.resetsAt);

  useEffect(() => {
    const timer = setInterval(() => {
      if (Date.now() >= Date.parse(resetsAt)) {
        reloadAccount(queryClient);
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, resetsAt]);
}
