import { SWIPE_ACTIONS } from '@wiama/common/enums.js';
import { likeListSchema } from '@wiama/common/schemas/discovery.js';
import { createEnumSchema, createIntegerSchema } from '@wiama/common/schemas/fields.js';
import { Router } from 'express';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateInput } from '../../http/validateInput.js';
import { getLikesPage } from './service.js';

const sortKeySchema = timeSortKeySchema.shape({
  action: createEnumSchema(SWIPE_ACTIONS).required(),
});
const SORT_KEY_SCHEMAS = {
  newest: sortKeySchema,
  score: sortKeySchema.shape({ score: createIntegerSchema(0, 100).required() }),
};

export function createLikesRouter(context) {
  const router = Router();

  router.get('/likes', async (request, response) => {
    const { sort } = validateInput(likeListSchema, request.query);
    const after = decodeCursor(request.query.cursor, SORT_KEY_SCHEMAS[sort]);
    response.json(await getLikesPage(context, request.user, { sort, after }));
  });

  return router;
}
