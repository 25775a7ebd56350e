import { pushTokenSchema } from '@wiama/common/schemas/notifications.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { markNotificationSeen } from './queries.js';
import { listUnseenNotifications, registerPushToken } from './service.js';

export function createNotificationsRouter(context) {
  const router = Router();

  router.put('/me/push-token', async (request, response) => {
    const { token } = validateInput(pushTokenSchema, request.body);
    await registerPushToken(context, request.sessionId, token);
    response.json({});
  });

  router.get('/notifications', async (request, response) => {
    response.json({ notifications: await listUnseenNotifications(context, request.user.id) });
  });

  router.put('/notifications/:id/seen', async (request, response) => {
    const notificationId = validateIdParameter(request, 'id');
    await markNotificationSeen(context.database, request.user.id, notificationId);
    response.json({});
  });

  return router;
}
