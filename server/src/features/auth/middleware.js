import { ApiError } from '../../http/ApiError.js';
import { authenticateAccessToken } from './service.js';

/** Creates the middleware that sets `request.user` and `request.sessionId`. */
export function createAuthentication(context) {
  return async (request, _response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const { user, sessionId } = await authenticateAccessToken(context, accessToken);
    request.user = user;
    request.sessionId = sessionId;
    next();
  };
}

export function refuseSuspendedUser(request, _response, next) {
  if (request.user.status === 'suspended') {
    throw new ApiError('account_suspended', 'The account is suspended');
  }
  next();
}
