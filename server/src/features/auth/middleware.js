import { ApiError } from '../../http/ApiError.js';
import { createMemberQueues } from '../../http/createMemberQueues.js';
import { authenticateAccessToken } from './service.js';
import { verifyAccessToken } from './tokens.js';

// A burst would otherwise fill the pool with counting statements before the first refusal.
const MAX_UNCOUNTED_REQUEST_COUNT = 5;

export function readAccessToken(request) {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

/**
 * Creates the middleware that counts a request against the member's limit `limitName`. It reads no
 * session, so before createAuthentication it refuses a flood without using the database.
 */
export function createTokenRateLimit(context, limitName) {
  const { runTask } = createMemberQueues({ maxTaskCount: MAX_UNCOUNTED_REQUEST_COUNT });
  return async (request, _response, next) => {
    const { userId } = await verifyAccessToken(context, readAccessToken(request));
    await runTask(userId, () => context.rateLimiter.consumeLimit(limitName, userId));
    next();
  };
}

/** Creates the middleware that sets `request.user` and `request.sessionId`. */
export function createAuthentication(context) {
  return async (request, _response, next) => {
    const { user, sessionId } = await authenticateAccessToken(context, readAccessToken(request));
    request.user = user;
    request.sessionId = sessionId;
    next();
  };
}

export function refuseSuspendedUser(request, _response, next) {
  if (request.user.status === 'suspended') {
    throw new ApiError('account_suspended', `User ${request.user.id} has status suspended`);
  }
  next();
}
