import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { Router } from 'express';
import { date, object } from 'yup';
import { decodeCursor } from '../../http/pagination.js';
import { validateIdParameter } from '../../http/validateInput.js';
import { listMatches, unmatchMember } from './service.js';

const sortKeySchema = object({
  createdAt: date().min(new Date(0)).required(),
  id: createIdSchema().required(),
});

export function createMatchesRouter(context) {
  const router = Router();

  router.get('/matches', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, sortKeySchema);
    response.json(await listMatches(context, request.user.id, sortKey));
  });

  router.delete('/matches/:id', async (request, response) => {
    await unmatchMember(context, request.user.id, validateIdParameter(request, 'id'));
    response.status(204).end();
  });

  return router;
}
