import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountWriter } from '../account/api.js';

export const CHECKOUT_MUTATION_KEY = ['checkout'];

/** The query of the store's packages. It is not cached, so the Paywall never shows an old price. */
export function usePackagesQuery() {
  const { subscriptions } = useServices();
  return useQuery({
    queryKey: ['subscription', 'packages'],
    queryFn: () => subscriptions.getPackages(),
    gcTime: 0,
  });
}

/** Returns `uploadReceipt(receipt)`, which caches and resolves to the updated account. */
export function useReceiptUploader() {
  const { httpClient } = useServices();
  const writeAccount = useAccountWriter();
  return async receipt => {
    const { data: account } = await httpClient.put('/me/subscription', { receipt });
    writeAccount(account);
    return account;
  };
}

export function isUploadRetryable(error) {
  return Boolean(error.isTransient) || error.code === 'billing_unavailable';
}
