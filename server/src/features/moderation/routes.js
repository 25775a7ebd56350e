import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import { sequenceSchema } from '@wiama/common/schemas/chat.js';
import { createIntegerSchema } from '@wiama/common/schemas/fields.js';
import { claimSchema, decisionSchema } from '@wiama/common/schemas/moderation.js';
import { Router } from 'express';
import { object } from 'yup';
import { ApiError } from '../../http/ApiError.js';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { claimItems } from './claimItems.js';
import { decideItem } from './decideItem.js';
import { releaseLeases } from './leaseQueries.js';
import { listQueueItems } from './listQueueItems.js';
import { readMedia } from './media.js';
import { listOwnDecisions } from './ownDecisions.js';
import { countQueueItems } from './queueQueries.js';
import { listReportMessages } from './reportChat.js';
import { listSuspensions, reinstateSubject } from './suspensions.js';

const HIGHEST_PRIORITY = 0;
const LOWEST_PRIORITY = 5;

const queueSortKeySchema = timeSortKeySchema.shape({
  priority: createIntegerSchema(HIGHEST_PRIORITY, LOWEST_PRIORITY).required(),
});

const messageSortKeySchema = object({ sequence: sequenceSchema.required() });

function requireModeratorRole(request, _response, next) {
  if (request.user.role !== 'moderator') {
    throw new ApiError(
      'moderator_required',
      `user.role must be moderator, received ${request.user.role}`,
    );
  }
  next();
}

function validateQueueParameter({ params }) {
  if (!MODERATION_QUEUES.includes(params.queue)) {
    throw new ApiError('not_found', `queue must be one of ${MODERATION_QUEUES.join(', ')}`);
  }
  return params.queue;
}

function createMediaHandler(context, { isPoseFrame }) {
  return async (request, response) => {
    const { content, contentType } = await readMedia(context, {
      moderatorId: request.user.id,
      mediaId: validateIdParameter(request, 'id'),
      isPoseFrame,
      rendition: request.query.rendition === 'blurred' ? 'blurred' : 'clear',
    });
    response.type(contentType).send(content);
  };
}

export function createModerationRouter(context) {
  const router = Router();

  router.get('/me/moderation-decisions', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await listOwnDecisions(context, request.user.id, sortKey));
  });

  router.use('/moderation', requireModeratorRole);

  router.get('/moderation/media/:id', createMediaHandler(context, { isPoseFrame: false }));
  router.get('/moderation/media/:id/pose', createMediaHandler(context, { isPoseFrame: true }));

  router.get('/moderation/counts', async (request, response) => {
    response.json(await countQueueItems(context.database, request.user.id));
  });

  router.get('/moderation/suspensions', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await listSuspensions(context, request.user.id, sortKey));
  });

  router.delete('/moderation/suspensions/:userId', async (request, response) => {
    const userId = validateIdParameter(request, 'userId');
    await reinstateSubject(context, { moderatorId: request.user.id, userId });
    response.status(204).end();
  });

  router.get('/moderation/reports/:id/messages', async (request, response) => {
    const reportId = validateIdParameter(request, 'id');
    const sortKey = decodeCursor(request.query.cursor, messageSortKeySchema);
    const moderatorId = request.user.id;
    response.json(await listReportMessages(context, { reportId, moderatorId, sortKey }));
  });

  router.get('/moderation/:queue', async (request, response) => {
    const queue = validateQueueParameter(request);
    const sortKey = decodeCursor(request.query.cursor, queueSortKeySchema);
    response.json(await listQueueItems(context, { queue, moderatorId: request.user.id, sortKey }));
  });

  router.post('/moderation/:queue/claim', async (request, response) => {
    const queue = validateQueueParameter(request);
    const fields = validateInput(claimSchema, request.body);
    const items = await claimItems(context, { ...fields, queue, moderatorId: request.user.id });
    response.json({ items });
  });

  router.delete('/moderation/lease', async (request, response) => {
    const { clock, database } = context;
    await releaseLeases(database, { moderatorId: request.user.id, now: clock.now() });
    response.status(204).end();
  });

  router.post('/moderation/:queue/:id/decision', async (request, response) => {
    const queue = validateQueueParameter(request);
    const itemId = validateIdParameter(request, 'id');
    const fields = validateInput(decisionSchema, request.body);
    await decideItem(context, { ...fields, queue, itemId, moderatorId: request.user.id });
    response.json({ id: itemId, decision: fields.decision });
  });

  return router;
}
