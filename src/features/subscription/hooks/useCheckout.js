import { useState } from 'react';
import { useDeduplicatedMutation } from '../../../services/http/useDeduplicatedMutation.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { CHECKOUT_MUTATION_KEY, isUploadRetryable, useReceiptUploader } from '../api.js';

/**
 * The `purchase` and `restore` mutations. `outcome` is the key in subscription.outcomes that
 * explains why the last one did not activate Premium, or null.
 */
export function useCheckout() {
  const { subscriptions } = useServices();
  const { userId } = useAccountScope();
  const uploadReceipt = useReceiptUploader();
  const [outcome, setOutcome] = useState(null);

  async function activateEntitlement({ premium, accountId, receipt }) {
    if (!premium) {
      return 'nothingToRestore';
    }
    if (accountId !== userId) {
      return 'otherAccount';
    }
    try {
      const account = await uploadReceipt(receipt);
      return account.user.isPremium ? null : 'nothingToRestore';
    } catch (error) {
      if (!isUploadRetryable(error)) {
        return 'receiptRefused';
      }
      // After the checkout, useSubscriptionSync repeats the upload until it succeeds.
      return 'activationPending';
    }
  }

  async function purchasePackage(packageId) {
    // A member whose earlier receipt has not reached the server must not pay twice.
    const entitlement = await subscriptions.entitlement();
    if (entitlement.premium && entitlement.accountId === userId) {
      return activateEntitlement(entitlement);
    }
    const status = await subscriptions.purchase(packageId);
    return status === 'purchased' ? activateEntitlement(await subscriptions.entitlement()) : status;
  }

  function createMutationOptions(failureOutcome) {
    return {
      mutationKey: CHECKOUT_MUTATION_KEY,
      onMutate: () => setOutcome(null),
      onSuccess: nextOutcome => setOutcome(nextOutcome),
      onError: () => setOutcome(failureOutcome),
    };
  }

  const purchase = useDeduplicatedMutation({
    mutationFn: purchasePackage,
    ...createMutationOptions('purchaseFailed'),
  });
  const restore = useDeduplicatedMutation({
    mutationFn: async () => activateEntitlement(await subscriptions.restore()),
    ...createMutationOptions('restoreFailed'),
  });
  useScreenLock(purchase.isPending || restore.isPending);

  return { purchase, restore, outcome };
}
