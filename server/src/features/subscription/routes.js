import { receiptSchema } from '@wiama/common/schemas/subscription.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { applyReceipt } from './service.js';

export function createSubscriptionRouter(context, { getAccount }) {
  const router = Router();

  router.put('/me/subscription', async (request, response) => {
    const { receipt } = validateInput(receiptSchema, request.body);
    await applyReceipt(context, request.user.id, receipt);
    response.json(await getAccount(context, request.user.id));
  });

  return router;
}
