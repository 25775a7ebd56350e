import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { createRetryingTask } from '../../../services/createRetryingTask.js';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { reportUnexpectedError } from '../../../services/http/RequestError.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { reloadAccount, useAccount } from '../../account/api.js';
import { CHECKOUT_MUTATION_KEY, isUploadRetryable, sendReceipt } from '../api.js';
import { needsReceiptUpload } from '../entitlement.js';

const RETRY_DELAY_MS = 1000;

/**
 * Reports purchases, renewals and lapses to the server. The store keeps each purchase with its
 * account id, so a failed upload needs no queue of its own.
 */
export function useSubscriptionSync() {
  const user = useAccount(account => account.user);
  const { crashReporter, httpClient, subscriptions } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isCheckingOut = useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
  const isEnabled = isOnline && isForeground && !isCheckingOut;

  const syncReceipt = useEffectEvent(async () => {
    const entitlement = await subscriptions.entitlement();
    if (needsReceiptUpload(entitlement, user)) {
      // As an account mutation, it would delay the member's saves while the store does not respond.
      await sendReceipt(httpClient, entitlement.receipt);
      await reloadAccount(queryClient);
    }
  });

  useEffect(() => {
    subscriptions.setAccountId(user.id);
    return () => subscriptions.setAccountId(null);
  }, [subscriptions, user.id]);

  // user.premiumUntil repeats the comparison when the server's record changes.
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const task = createRetryingTask(() => syncReceipt(), {
      retryDelayMs: RETRY_DELAY_MS,
      isRetryable: isUploadRetryable,
      reportError: error => reportUnexpectedError(crashReporter, error),
    });
    const unsubscribe = subscriptions.onEntitlementChange(task.requestRun);
    task.startTask();
    return () => {
      unsubscribe();
      task.stopTask();
    };
  }, [crashReporter, isEnabled, subscriptions, user.premiumUntil]);
}
