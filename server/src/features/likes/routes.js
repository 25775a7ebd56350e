import { SWIPE_ACTIONS } from '@wiama/common/enums.js';
import { createEnumSchema, createIdSchema } from '@wiama/common/schemas/fields.js';
import { Router } from 'express';
import { date, object } from 'yup';
import { decodeCursor } from '../../http/pagination.js';
import { getLikesPage } from './service.js';

const sortKeySchema = object({
  action: createEnumSchema(SWIPE_ACTIONS).required(),
  createdAt: date().min(new Date(0)).required(),
  id: createIdSchema().required(),
});

export function createLikesRouter(context) {
  const router = Router();

  router.get('/likes', async (request, response) => {
    const after = decodeCursor(request.query.cursor, sortKeySchema);
    response.json(await getLikesPage(context, request.user, after));
  });

  return router;
}
