import { findUser } from '../users/queries.js';
import { checkRenewals } from './renewals.js';

// The member's request waits for this check. The job that retries it allows the store longer.
const RENEWAL_CHECK_TIMEOUT_MS = 2000;

function isPremiumExpired({ isPremium, premiumUntil }, now) {
  return isPremium && premiumUntil !== null && premiumUntil <= now;
}

/** Creates the middleware that applies a lapse before any route reads `request.user.isPremium`. */
export function createPremiumExpiry(context) {
  return async (request, _response, next) => {
    if (isPremiumExpired(request.user, context.clock.now())) {
      await checkRenewals(context, request.user.id, RENEWAL_CHECK_TIMEOUT_MS);
      request.user = await findUser(context.database, request.user.id);
    }
    next();
  };
}
