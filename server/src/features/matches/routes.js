import { Router } from 'express';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateIdParameter } from '../../http/validateInput.js';
import { listMatches, unmatchMember } from './service.js';

export function createMatchesRouter(context) {
  const router = Router();

  router.get('/matches', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await listMatches(context, request.user.id, sortKey));
  });

  router.delete('/matches/:id', async (request, response) => {
    await unmatchMember(context, request.user.id, validateIdParameter(request, 'id'));
    response.status(204).end();
  });

  return router;
}
