import { PREMIUM_GRACE_PERIOD_HOURS } from '@wiama/common/limits.js';
import { addHours } from 'date-fns/addHours';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { callStore } from './callStore.js';
import {
  findDueSubscriptions,
  markSubscriptionLapsed,
  startGracePeriod,
  upsertSubscription,
} from './queries.js';
import { recomputePremium } from './service.js';

const RETRY_DELAY_SECONDS = 300;

export const CHECK_RENEWALS_JOB = {
  name: 'check-renewals',
  handleJob: retryRenewalCheck,
  // The retries outlast the grace period by an hour, so the last one settles the subscription.
  options: {
    retryDelay: RETRY_DELAY_SECONDS,
    retryBackoff: false,
    retryLimit: ((PREMIUM_GRACE_PERIOD_HOURS + 1) * 3600) / RETRY_DELAY_SECONDS,
  },
};

/** Resolves to the store's result by subscription id. A failed request has no entry. */
async function fetchStoreResults({ logger, receiptVerifier }, subscriptions, timeoutMs) {
  const resultsById = new Map();
  async function fetchResult({ id }) {
    try {
      const sendRequest = signal => receiptVerifier.fetchSubscription(id, { signal });
      resultsById.set(id, await callStore(sendRequest, timeoutMs));
    } catch (error) {
      logger.warn({ err: error }, 'Subscription renewal check failed');
    }
  }
  await Promise.all(subscriptions.map(fetchResult));
  return resultsById;
}

async function applyStoreResult(transaction, subscription, storeResult, now) {
  if (storeResult?.accountId === subscription.userId) {
    await upsertSubscription(transaction, storeResult, now);
  } else {
    await markSubscriptionLapsed(transaction, subscription);
  }
}

// The grace period starts at the first failure, which can be days after the expiry.
async function applyStoreFailure({ jobQueue }, transaction, subscription, now) {
  const { userId, graceUntil } = subscription;
  if (graceUntil === null) {
    await startGracePeriod(transaction, subscription, addHours(now, PREMIUM_GRACE_PERIOD_HOURS));
    await jobQueue.enqueueJob(transaction, CHECK_RENEWALS_JOB.name, { userId });
  } else if (graceUntil <= now) {
    await markSubscriptionLapsed(transaction, subscription);
  }
}

/**
 * Asks the store whether the expired subscriptions of `userId` renewed, for at most `timeoutMs`,
 * and extends or ends Premium. Without an answer, Premium lasts for the grace period.
 */
export async function checkRenewals(context, userId, timeoutMs) {
  const now = context.clock.now();
  const dueSubscriptions = await findDueSubscriptions(context.database, userId, now);
  const resultsById = await fetchStoreResults(context, dueSubscriptions, timeoutMs);

  await runWithUserLocks(context.database, [userId], async transaction => {
    // They are read again, because a receipt or another check may have settled some since.
    for (const subscription of await findDueSubscriptions(transaction, userId, now)) {
      if (resultsById.has(subscription.id)) {
        await applyStoreResult(transaction, subscription, resultsById.get(subscription.id), now);
      } else {
        await applyStoreFailure(context, transaction, subscription, now);
      }
    }
    await recomputePremium(context, transaction, userId, now);
  });
}

async function retryRenewalCheck(context, { userId }) {
  await checkRenewals(context, userId);
  const dueSubscriptions = await findDueSubscriptions(
    context.database,
    userId,
    context.clock.now(),
  );
  if (dueSubscriptions.length > 0) {
    throw new Error(`The store did not answer for ${dueSubscriptions.length} subscriptions`);
  }
}
