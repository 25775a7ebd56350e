import { matchPageSchema, photoAccessSchema, unmatchSchema } from '@wiama/common/schemas/chat.js';
import { Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { setPhotoAccess } from './photoAccess.js';
import { markMatchOpened } from './queries.js';
import { listMatches, unmatchMember } from './service.js';
import { findPendingUnmatchMessages, markUnmatchMessageSeen } from './unmatchMessageQueries.js';

export function createMatchesRouter(context) {
  const router = Router();

  router.get('/matches', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    const { limit } = validateInput(matchPageSchema, request.query);
    response.json(await listMatches(context, request.user.id, { sortKey, limit }));
  });

  router.delete('/matches/:id', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    const { unmatchMessageId } = validateInput(unmatchSchema, request.body);
    await unmatchMember(context, request.user.id, { matchId, unmatchMessageId });
    response.status(204).end();
  });

  router.put('/matches/:id/opened', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    if (!(await markMatchOpened(context.database, { matchId, userId: request.user.id }))) {
      throw new ApiError('not_found', `The member has no current match ${matchId}`);
    }
    response.status(204).end();
  });

  router.put('/matches/:id/photo-access', async (request, response) => {
    const matchId = validateIdParameter(request, 'id');
    const { isGranted } = validateInput(photoAccessSchema, request.body);
    response.json(await setPhotoAccess(context, request.user.id, { matchId, isGranted }));
  });

  router.get('/me/unmatch-messages', async (request, response) => {
    const unmatchMessages = await findPendingUnmatchMessages(context.database, request.user.id);
    response.json({ unmatchMessages });
  });

  router.put('/me/unmatch-messages/:matchId/seen', async (request, response) => {
    const matchId = validateIdParameter(request, 'matchId');
    await markUnmatchMessageSeen(context.database, { matchId, recipientId: request.user.id });
    response.status(204).end();
  });

  return router;
}
