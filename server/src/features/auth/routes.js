import { refreshSchema, refreshTokenSchema, signInSchema } from '@wiama/common/schemas/auth.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { readAccessToken } from './middleware.js';
import { endSession, endSessionByAccessToken, refreshSession, signIn } from './service.js';

// Behind a proxy, request.ip is the unvalidated text of X-Forwarded-For.
const MAX_ADDRESS_LENGTH = 45;
const INVALID_ATTEMPT_STATUSES = [400, 401];

export function createAuthRouter(context) {
  const router = Router();

  router.post('/auth/session', async (request, response) => {
    try {
      response.json(await signIn(context, validateInput(signInSchema, request.body)));
    } catch (error) {
      context.metrics.countSignInFailure(error);
      throw error;
    }
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshSession(context, validateInput(refreshSchema, request.body)));
  });

  // Either token identifies the session. The refresh token works after the other has expired.
  router.delete('/auth/session', async (request, response) => {
    const { refreshToken } = validateInput(refreshTokenSchema.partial(), request.body);
    if (refreshToken) {
      await endSession(context, refreshToken);
    } else {
      await endSessionByAccessToken(context, readAccessToken(request));
    }
    response.status(204).end();
  });

  // A mobile carrier puts many members behind one address, so only its invalid attempts are counted
  // and refused. A valid attempt counts against its member.
  router.use('/auth', async (error, request, _response, next) => {
    if (INVALID_ATTEMPT_STATUSES.includes(error.status)) {
      const address = request.ip?.slice(0, MAX_ADDRESS_LENGTH);
      await context.rateLimiter.consumeLimit('invalidAuthentication', address);
    }
    next(error);
  });

  return router;
}
