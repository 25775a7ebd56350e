import { profileChangesSchema } from '@wiama/common/schemas/profile.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { formatLocalDate } from '../../time.js';
import { changeProfile } from './changeProfile.js';
import { completeOnboarding } from './completeOnboarding.js';
import { discardRevision, resubmitRevision } from './revisions.js';

export function createProfileRouter(context, { getAccount }) {
  const router = Router();

  router.patch('/me/profile', async (request, response) => {
    const today = formatLocalDate(context.clock.now(), request.user.timeZone);
    const changes = validateInput(profileChangesSchema, request.body, { today });
    await changeProfile(context, request.user.id, changes);
    response.json(await getAccount(context, request.user.id));
  });

  router.post('/me/profile/revision', async (request, response) => {
    await resubmitRevision(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  router.delete('/me/profile/revision', async (request, response) => {
    await discardRevision(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  router.post('/me/onboarding', async (request, response) => {
    await completeOnboarding(context, request.user);
    response.json(await getAccount(context, request.user.id));
  });

  return router;
}
