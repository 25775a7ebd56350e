import { ApiError } from '../../http/ApiError.js';

/** The production receipt verifier. No store billing is bundled, so it accepts no receipt. */
export const unavailableReceiptVerifier = {
  async verifyReceipt() {
    throw new ApiError('billing_unavailable', 'No store receipt verifier is configured');
  },
};
