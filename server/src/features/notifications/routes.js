import { pushTokenSchema } from '@wiama/common/schemas/notifications.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { deleteNotification } from './queries.js';
import { registerPushToken } from './service.js';

export function createNotificationsRouter(context) {
  const router = Router();

  router.put('/me/push-token', async (request, response) => {
    const { token } = validateInput(pushTokenSchema, request.body);
    await registerPushToken(context, request.sessionId, token);
    response.json({});
  });

  router.put('/notifications/:id/seen', async (request, response) => {
    const notificationId = validateIdParameter(request, 'id');
    await deleteNotification(context.database, request.user.id, notificationId);
    response.json({});
  });

  return router;
}
