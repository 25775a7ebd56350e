import { ApiError } from '../../http/ApiError.js';

async function refuseStoreRequest() {
  throw new ApiError('billing_unavailable', 'No receiptVerifier is configured');
}

/**
 * The production receipt verifier. No store billing is bundled, so it accepts no receipt.
 * docs/billing-and-push.md describes the interface.
 */
export const unavailableReceiptVerifier = {
  verifyReceipt: refuseStoreRequest,
  fetchSubscription: refuseStoreRequest,
};
