import { SWIPE_ACTIONS } from '@wiama/common/enums.js';
import { createEnumSchema } from '@wiama/common/schemas/fields.js';
import { Router } from 'express';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { getLikesPage } from './service.js';

const sortKeySchema = timeSortKeySchema.shape({
  action: createEnumSchema(SWIPE_ACTIONS).required(),
});

export function createLikesRouter(context) {
  const router = Router();

  router.get('/likes', async (request, response) => {
    const after = decodeCursor(request.query.cursor, sortKeySchema);
    response.json(await getLikesPage(context, request.user, after));
  });

  return router;
}
