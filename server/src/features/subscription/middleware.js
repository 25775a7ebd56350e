import { findUser } from '../users/queries.js';
import { isPremiumExpired, renewOrRevokePremium } from './service.js';

/** Creates the middleware that applies a lapse before any route reads `request.user.isPremium`. */
export function createPremiumExpiry(context) {
  return async (request, _response, next) => {
    if (isPremiumExpired(request.user, context.clock.now())) {
      await renewOrRevokePremium(context, request.user.id);
      request.user = await findUser(context.database, request.user.id);
    }
    next();
  };
}
