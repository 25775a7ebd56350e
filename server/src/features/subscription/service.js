import { CLEARED_ADVANCED_FILTERS } from '@wiama/common/schemas/preferences.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { updatePreferences } from '../preferences/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findUser } from '../users/queries.js';
import { findLatestSubscription, updatePremiumStatus, upsertSubscription } from './queries.js';

async function grantPremium(context, transaction, userId, premiumUntil) {
  await updatePremiumStatus(transaction, userId, { isPremium: true, premiumUntil });
  emitAccountChanged(context, transaction, userId);
}

async function revokePremium(context, transaction, userId) {
  await updatePremiumStatus(transaction, userId, { isPremium: false, premiumUntil: null });
  await updatePreferences(transaction, userId, CLEARED_ADVANCED_FILTERS);
  emitAccountChanged(context, transaction, userId);
}

function recordSubscription(context, subscription) {
  const userId = subscription.accountId;
  return runWithUserLocks(context.database, [userId], async transaction => {
    await upsertSubscription(transaction, subscription);
    const { expiresAt } = await findLatestSubscription(transaction, userId);
    if (expiresAt > context.clock.now()) {
      await grantPremium(context, transaction, userId, expiresAt);
    } else {
      await revokePremium(context, transaction, userId);
    }
  });
}

/** Grants, extends or revokes Premium, as the store reports for `receipt`. */
export async function applyReceipt(context, userId, receipt) {
  const subscription = await context.receiptVerifier.verifyReceipt({ receipt, userId });
  if (subscription.accountId !== userId) {
    throw new ApiError('receipt_invalid', `receipt was not issued for user ${userId}`);
  }
  await recordSubscription(context, subscription);
}

export function isPremiumExpired({ isPremium, premiumUntil }, now) {
  return isPremium && premiumUntil !== null && premiumUntil <= now;
}

// A store that cannot be reached grants nothing. The app uploads a renewal's receipt later.
async function fetchLatestSubscription({ database, logger, receiptVerifier }, userId) {
  const storedSubscription = await findLatestSubscription(database, userId);
  if (!storedSubscription) {
    return null;
  }
  try {
    return await receiptVerifier.fetchSubscription(storedSubscription.id);
  } catch (error) {
    logger.warn({ err: error }, 'Subscription renewal check failed');
    return null;
  }
}

/**
 * Handles a `premiumUntil` that has passed. The store is asked first, so that a member whose
 * subscription renewed while the app was closed keeps Premium and the advanced filters.
 */
export async function renewOrRevokePremium(context, userId) {
  const subscription = await fetchLatestSubscription(context, userId);
  if (subscription?.accountId === userId) {
    await recordSubscription(context, subscription);
    return;
  }
  await runWithUserLocks(context.database, [userId], async transaction => {
    // A concurrent request may have uploaded a new receipt.
    if (isPremiumExpired(await findUser(transaction, userId), context.clock.now())) {
      await revokePremium(context, transaction, userId);
    }
  });
}
