import { TZDate } from '@date-fns/tz';
import {
  FREE_DAILY_DISCOVERY_LIMIT,
  FREE_DAILY_SUPER_LIKE_LIMIT,
  PREMIUM_DAILY_SUPER_LIKE_LIMIT,
} from '@wiama/common/limits.js';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { formatLocalDate } from '../../time.js';
import { findQuotaUsage } from './quotaQueries.js';

const NO_USAGE = { discoveriesUsed: 0, superLikesUsed: 0 };

function getNextMidnight(now, timeZone) {
  return new Date(startOfDay(addDays(new TZDate(now, timeZone), 1)).getTime());
}

/** Resolves to today's quota of `user`. `discoveriesRemaining` is null when it is unlimited. */
export async function getQuota({ clock, database }, user) {
  const now = clock.now();
  const usage =
    (await findQuotaUsage(database, user.id, formatLocalDate(now, user.timeZone))) ?? NO_USAGE;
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
