import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountMutation } from '../account/api.js';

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

export function sendReceipt(httpClient, receipt) {
  return httpClient.put('/me/subscription', { receipt });
}

/** Returns `uploadReceipt(receipt)`, which caches and resolves to the updated account. */
export function useReceiptUploader() {
  return useAccountMutation(sendReceipt, { showsErrors: false }).mutateAsync;
}

export function isUploadRetryable(error) {
  return Boolean(error.isTransient) || error.code === 'billing_unavailable';
}
