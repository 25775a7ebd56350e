import { Router } from 'express';
import { createChallenge, withdrawFaceMatchingConsent } from './service.js';

export function createVerificationRouter(context, { getAccount }) {
  const router = Router();

  router.post('/me/selfie-challenge', async (request, response) => {
    response.status(201).json(await createChallenge(context, request.user.id));
  });

  router.delete('/me/face-matching-consent', async (request, response) => {
    await withdrawFaceMatchingConsent(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  return router;
}
