import { TZDate } from '@date-fns/tz';
import {
  FREE_DAILY_DISCOVERY_LIMIT,
  FREE_DAILY_SUPER_LIKE_LIMIT,
  PREMIUM_DAILY_SUPER_LIKE_LIMIT,
} from '@wiama/common/limits.js';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { findQuotaUsage, incrementQuotaUsage } from './quotaQueries.js';

const NO_USAGE = { discoveriesUsed: 0, superLikesUsed: 0 };

function getNextMidnight(now, timeZone) {
  return new Date(startOfDay(addDays(new TZDate(now, timeZone), 1)).getTime());
}

function formatQuota(user, usage, now) {
  const superLikeLimit = user.isPremium
    ? PREMIUM_DAILY_SUPER_LIKE_LIMIT
    : FREE_DAILY_SUPER_LIKE_LIMIT;
  return {
    ...usage,
    discoveriesRemaining: user.isPremium
      ? null
      : Math.max(0, FREE_DAILY_DISCOVERY_LIMIT - usage.discoveriesUsed),
    superLikesRemaining: Math.max(0, superLikeLimit - usage.superLikesUsed),
    resetsAt: getNextMidnight(now, user.timeZone),
  };
}

async function readQuota(client, user, now) {
  const usage = await findQuotaUsage(client, user.id, formatLocalDate(now, user.timeZone));
  return formatQuota(user, usage ?? NO_USAGE, now);
}

/**
 * Resolves to today's quota of `user`. `discoveriesRemaining` is null when it is unlimited.
 * Inside a transaction, pass that transaction as `client`.
 */
export function getQuota({ clock, database }, user, client = database) {
  return readQuota(client, user, clock.now());
}

/**
 * Counts one swipe and resolves to the remaining quota, or throws if a limit is reached.
 * `transaction` must hold the lock on the row of `user`.
 */
export async function consumeQuota({ clock }, transaction, user, action) {
  const now = clock.now();
  const isSuperLike = action === 'superlike';
  const quota = await readQuota(transaction, user, now);
  const resetsAt = quota.resetsAt.toISOString();
  if (quota.discoveriesRemaining === 0) {
    throw new ApiError('discovery_quota_exceeded', `discoveriesRemaining is 0 until ${resetsAt}`);
  }
  if (isSuperLike && quota.superLikesRemaining === 0) {
    throw new ApiError('super_like_quota_exceeded', `superLikesRemaining is 0 until ${resetsAt}`);
  }
  const dateLocal = formatLocalDate(now, user.timeZone);
  const usage = await incrementQuotaUsage(transaction, { userId: user.id, dateLocal, isSuperLike });
  return formatQuota(user, usage, now);
}
