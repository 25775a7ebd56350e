import { messagePageSchema } from '@wiama/common/schemas/chat.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { listChangedMessages, listMessages } from './service.js';

export function createChatRouter(context) {
  const router = Router();

  router.get('/matches/:id/messages', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    const { beforeSequence, afterVersion } = validateInput(messagePageSchema, request.query);
    response.json(
      afterVersion === undefined
        ? await listMessages(context, request.user.id, { matchId, beforeSequence })
        : await listChangedMessages(context, request.user.id, { matchId, afterVersion }),
    );
  });

  return router;
}
