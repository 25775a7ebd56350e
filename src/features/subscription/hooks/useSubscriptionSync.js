import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { isUploadRetryable, RECEIPT_SYNC_QUERY_KEY, useReceiptUploader } from '../api.js';
import { needsReceiptUpload } from '../entitlement.js';

// The store keeps each purchase with its account id, so a failed upload needs no queue of its own.
// As a query, the comparison runs at launch, on foreground and on reconnection, with backoff.
function useReceiptSync(user) {
  const { subscriptions } = useServices();
  const uploadReceipt = useReceiptUploader();

  const { refetch: syncReceipt } = useQuery({
    queryKey: [...RECEIPT_SYNC_QUERY_KEY, user.premiumUntil],
    async queryFn() {
      const entitlement = await subscriptions.entitlement();
      if (needsReceiptUpload(entitlement, user)) {
        await uploadReceipt(entitlement.receipt);
      }
      return null;
    },
    staleTime: 0,
    retry: (_failureCount, error) => isUploadRetryable(error),
  });

  useEffect(() => {
    subscriptions.setAccountId(user.id);
    return () => subscriptions.setAccountId(null);
  }, [subscriptions, user.id]);

  useEffect(
    () => subscriptions.onEntitlementChange(() => syncReceipt()),
    [subscriptions, syncReceipt],
  );
}

// A lapse clears the advanced filters, which changes the candidates.
function useDiscoveryResetOnLapse(isPremium) {
  const queryClient = useQueryClient();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (wasPremium.current && !isPremium) {
      queryClient.resetQueries({ queryKey: QUERY_KEYS.discovery });
    }
    wasPremium.current = isPremium;
  }, [isPremium, queryClient]);
}

/** Reports purchases, renewals and lapses to the server, and reloads Discover after a lapse. */
export function useSubscriptionSync() {
  const user = useAccount(account => account.user);
  useReceiptSync(user);
  useDiscoveryResetOnLapse(user.isPremium);
}
