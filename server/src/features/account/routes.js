import { accountChangesSchema } from '@wiama/common/schemas/account.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { refuseSuspendedUser } from '../auth/middleware.js';
import { recordActivity } from '../discovery/activity.js';
import { getAccount, updateAccount } from './service.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/me', async (request, response) => {
    await recordActivity(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  router.patch('/me', refuseSuspendedUser, async (request, response) => {
    const changes = validateInput(accountChangesSchema, request.body);
    await updateAccount(context, request.user.id, changes);
    response.json(await getAccount(context, request.user.id));
  });

  return router;
}
