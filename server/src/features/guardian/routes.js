import {
  guardianConfirmationSchema,
  guardianSchema,
  guardianshipSchema,
  sharedChatReadSchema,
  sharedMessagePageSchema,
} from '@wiama/common/schemas/guardian.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { removeGuardian, saveGuardian } from './details.js';
import { confirmGuardianship, leaveGuardianships } from './guardianships.js';
import { acceptInvitation, cancelInvitation, createInvitation } from './invitations.js';
import { listSharedChats, listSharedMessages, markSharedChatRead } from './sharedChats.js';
import { addGuardianToChat, removeGuardianFromChat } from './shares.js';

export function createGuardianRouter(context, { getAccount }) {
  const router = Router();

  // The member's routes.

  router.put('/me/guardian', async (request, response) => {
    const fields = validateInput(guardianSchema, request.body);
    if (fields.phoneNumber) {
      await context.rateLimiter.consumeLimit('guardianNumber', request.user.id);
    }
    await saveGuardian(context, request.user, fields);
    response.json(await getAccount(context, request.user.id));
  });

  router.delete('/me/guardian', async (request, response) => {
    await removeGuardian(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  router.post('/me/guardian/invitation', async (request, response) => {
    response.status(201).json(await createInvitation(context, request.user.id));
  });

  router.delete('/me/guardian/invitation', async (request, response) => {
    await cancelInvitation(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });

  router.post('/me/guardian/confirmation', async (request, response) => {
    const fields = validateInput(guardianConfirmationSchema, request.body);
    await confirmGuardianship(context, request.user.id, fields);
    response.json(await getAccount(context, request.user.id));
  });

  router.put('/matches/:id/guardian', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    response.json(await addGuardianToChat(context, request.user.id, matchId));
  });

  router.delete('/matches/:id/guardian', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    response.json(await removeGuardianFromChat(context, request.user.id, matchId));
  });

  // The guardian's routes.

  router.post('/guardianships', async (request, response) => {
    const fields = validateInput(guardianshipSchema, request.body);
    await context.rateLimiter.consumeLimit('invitationAttempt', request.user.id);
    await acceptInvitation(context, request.user.id, fields);
    response.status(201).json(await getAccount(context, request.user.id));
  });

  router.delete('/guardianships/:id', async (request, response) => {
    const guardianshipId = validateIdParameter(request, 'id');
    await context.database.runTransaction(transaction =>
      leaveGuardianships(context, transaction, { guardianId: request.user.id, guardianshipId }),
    );
    response.json(await getAccount(context, request.user.id));
  });

  router.get('/guardian/chats', async (request, response) => {
    response.json(await listSharedChats(context, request.user));
  });

  router.get('/guardian/chats/:matchId/messages', async (request, response) => {
    const matchId = validateIdParameter(request, 'matchId');
    const { beforeSequence } = validateInput(sharedMessagePageSchema, request.query);
    response.json(await listSharedMessages(context, request.user, { matchId, beforeSequence }));
  });

  router.put('/guardian/chats/:matchId/read', async (request, response) => {
    const matchId = validateIdParameter(request, 'matchId');
    const { upToSequence } = validateInput(sharedChatReadSchema, request.body);
    await markSharedChatRead(context, request.user, { matchId, upToSequence });
    response.status(204).end();
  });

  return router;
}
