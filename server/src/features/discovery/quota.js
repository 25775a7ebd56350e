import { TZDate } from '@date-fns/tz';
import {
  FREE_DAILY_DISCOVERY_LIMIT,
  FREE_DAILY_SUPER_LIKE_LIMIT,
  PREMIUM_DAILY_SUPER_LIKE_LIMIT,
} from '@wiama/common/limits.js';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { findLatestQuotaUsage, incrementQuotaUsage, insertQuotaDate } from './quotaQueries.js';

function getEndOfDate(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day + 1, timeZone).getTime());
}

function formatQuota(user, { dateLocal, ...usage }) {
  const superLikeLimit = user.isPremium
    ? PREMIUM_DAILY_SUPER_LIKE_LIMIT
    : FREE_DAILY_SUPER_LIKE_LIMIT;
  return {
    ...usage,
    discoveriesRemaining: user.isPremium
      ? null
      : Math.max(0, FREE_DAILY_DISCOVERY_LIMIT - usage.discoveriesUsed),
    superLikesRemaining: Math.max(0, superLikeLimit - usage.superLikesUsed),
    resetsAt: getEndOfDate(dateLocal, user.timeZone),
  };
}

// The quota date is the local date, or a later one that the member reached in another time zone.
async function getCurrentUsage({ clock }, client, user) {
  const today = formatLocalDate(clock.now(), user.timeZone);
  const usage = await findLatestQuotaUsage(client, user.id, today);
  return usage ?? { dateLocal: today, discoveriesUsed: 0, superLikesUsed: 0 };
}

/**
 * Resolves to today's quota of `user`. `discoveriesRemaining` is null when it is unlimited.
 * Inside a transaction, pass that transaction as `client`.
 */
export async function getQuota(context, user, client = context.database) {
  return formatQuota(user, await getCurrentUsage(context, client, user));
}

/** Stores today as a quota date of the locked `user`, so that no later time zone precedes it. */
export async function recordQuotaDate({ clock }, transaction, user) {
  // A new account has the zone UTC until its phone sends one.
  if (user.status !== 'onboarding') {
    await insertQuotaDate(transaction, user.id, formatLocalDate(clock.now(), user.timeZone));
  }
}

/**
 * Counts one swipe and resolves to the remaining quota, or throws if a limit is reached.
 * `transaction` must hold the lock on the row of `user`.
 */
export async function consumeQuota(context, transaction, user, action) {
  const isSuperLike = action === 'superlike';
  const usage = await getCurrentUsage(context, transaction, user);
  const quota = formatQuota(user, usage);
  const resetsAt = quota.resetsAt.toISOString();
  if (quota.discoveriesRemaining === 0) {
    throw new ApiError('discovery_quota_exceeded', `discoveriesRemaining is 0 until ${resetsAt}`);
  }
  if (isSuperLike && quota.superLikesRemaining === 0) {
    throw new ApiError('super_like_quota_exceeded', `superLikesRemaining is 0 until ${resetsAt}`);
  }
  const increment = { userId: user.id, dateLocal: usage.dateLocal, isSuperLike };
  return formatQuota(user, await incrementQuotaUsage(transaction, increment));
}
