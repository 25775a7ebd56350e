import { ApiError } from '../../http/ApiError.js';
import { authenticateAccessToken } from './service.js';

export function readAccessToken(request) {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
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
