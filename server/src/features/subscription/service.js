import { CLEARED_ADVANCED_FILTERS } from '@wiama/common/schemas/preferences.js';
import { addDays } from 'date-fns/addDays';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { updatePreferences } from '../preferences/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findUser } from '../users/queries.js';
import { callStore } from './callStore.js';
import {
  findPremiumEndTime,
  updatePremiumGrant,
  updatePremiumStatus,
  upsertSubscription,
} from './queries.js';

const MAX_GRANTED_DAY_COUNT = 3650;

/**
 * Derives `isPremium` and `premiumUntil` at `now` from the grant and subscriptions of `userId`,
 * whom the caller has locked. The end of Premium clears the advanced filters.
 */
export async function recomputePremium(context, transaction, userId, now) {
  const endTime = await findPremiumEndTime(transaction, userId);
  const premiumUntil = endTime > now ? endTime : null;
  if (!(await updatePremiumStatus(transaction, userId, premiumUntil))) {
    return;
  }
  if (premiumUntil === null) {
    await updatePreferences(transaction, userId, CLEARED_ADVANCED_FILTERS);
  }
  emitAccountChanged(context, transaction, userId);
}

/** Grants, extends or revokes Premium, as the store reports for `receipt`. */
export async function applyReceipt(context, userId, receipt) {
  const subscription = await callStore(signal =>
    context.receiptVerifier.verifyReceipt({ receipt, userId }, { signal }),
  );
  if (subscription.accountId !== userId) {
    throw new ApiError('receipt_invalid', `receipt was not issued for user ${userId}`);
  }
  await runWithUserLocks(context.database, [userId], async transaction => {
    const now = context.clock.now();
    await upsertSubscription(transaction, subscription, now);
    await recomputePremium(context, transaction, userId, now);
  });
}

/**
 * Gives `userId` Premium for `dayCount` days, after any Premium that the member already has. It
 * needs no store, and no store's answer ends it. Resolves to the end of the grant.
 */
export async function grantPremium(context, userId, dayCount) {
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_GRANTED_DAY_COUNT) {
    throw new ApiError(
      'validation_failed',
      `dayCount must be an integer between 1 and ${MAX_GRANTED_DAY_COUNT}, received ${dayCount}`,
    );
  }
  return runWithUserLocks(context.database, [userId], async transaction => {
    const user = await findUser(transaction, userId);
    if (!user || user.status === 'deleted') {
      throw new ApiError('not_found', `User ${userId} does not exist`);
    }
    const now = context.clock.now();
    const grantedUntil = addDays(user.premiumUntil > now ? user.premiumUntil : now, dayCount);
    await updatePremiumGrant(transaction, userId, grantedUntil);
    await recomputePremium(context, transaction, userId, now);
    return grantedUntil;
  });
}
