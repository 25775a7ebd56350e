import { addDays } from 'date-fns/addDays';
import { ApiError } from '../server/src/http/ApiError.js';

const PREMIUM_DURATION_DAYS = 30;
// The receipts of fakeSubscriptions.js: dev:subscription:<account id>:<expiry in epoch ms>.
const PURCHASE_RECEIPT_PATTERN = /^dev:subscription:([0-9a-f-]{36}):(\d{1,13})$/;

function parseReceipt(receipt, userId, now) {
  if (receipt === 'dev:premium') {
    return { accountId: userId, expiresAt: addDays(now, PREMIUM_DURATION_DAYS) };
  }
  if (receipt === 'dev:lapsed') {
    return { accountId: userId, expiresAt: now };
  }
  const [, accountId, expiryMs] = receipt.match(PURCHASE_RECEIPT_PATTERN) ?? [];
  if (!accountId) {
    throw new ApiError(
      'receipt_invalid',
      'receipt must be dev:premium, dev:lapsed or dev:subscription:<accountId>:<expiryMs>',
    );
  }
  return { accountId, expiresAt: new Date(Number(expiryMs)) };
}

/**
 * Creates a verifier that accepts `dev:premium` and `dev:lapsed` from any member, and the receipts
 * of the fake store. Its subscriptions never renew.
 */
export function createFakeReceiptVerifier(clock) {
  return {
    async verifyReceipt({ receipt, userId }) {
      const { accountId, expiresAt } = parseReceipt(receipt, userId, clock.now());
      return { id: `dev:${accountId}`, accountId, expiresAt };
    },
    fetchSubscription: async () => null,
  };
}
