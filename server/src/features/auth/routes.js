import { refreshTokenSchema, signInSchema } from '@wiama/common/schemas/auth.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { readAccessToken } from './middleware.js';
import { endSession, endSessionByAccessToken, refreshSession, signIn } from './service.js';

// Behind a proxy, request.ip is the unvalidated text of X-Forwarded-For.
const MAX_ADDRESS_LENGTH = 45;

export function createAuthRouter(context) {
  const router = Router();

  router.use('/auth', async (request, _response, next) => {
    await context.rateLimiter.consumeLimit(
      'authentication',
      request.ip?.slice(0, MAX_ADDRESS_LENGTH),
    );
    next();
  });

  router.post('/auth/session', async (request, response) => {
    response.json(await signIn(context, validateInput(signInSchema, request.body)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = validateInput(refreshTokenSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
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

  return router;
}
