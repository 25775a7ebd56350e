import { preferenceChangesSchema } from '@wiama/common/schemas/preferences.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { changePreferences } from './service.js';

export function createPreferencesRouter(context, { getAccount }) {
  const router = Router();

  router.patch('/me/preferences', async (request, response) => {
    const changes = validateInput(preferenceChangesSchema, request.body);
    await changePreferences(context, request.user.id, changes);
    response.json(await getAccount(context, request.user.id));
  });

  return router;
}
