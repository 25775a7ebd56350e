import {
  candidateStatusSchema,
  swipeChangeSchema,
  swipeHistorySchema,
  swipeSchema,
} from '@wiama/common/schemas/discovery.js';
import { preferenceChangesSchema } from '@wiama/common/schemas/preferences.js';
import { Router } from 'express';
import { createMemberQueues } from '../../http/createMemberQueues.js';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { getVisibleProfile } from './publicProfiles.js';
import { findCandidateStatuses } from './queries.js';
import { getCandidateCount, getDiscoveryPage, getSwipeHistoryPage } from './service.js';
import { changeSwipe, recordSwipe } from './swipes.js';

// A scan for candidates occupies a core of the database.
const SCAN_LIMITS = { concurrency: 1, maxTaskCount: 5 };

export function createDiscoveryRouter(context) {
  const router = Router();
  const scanQueues = createMemberQueues(SCAN_LIMITS);

  function runScan(userId, scan) {
    return scanQueues.runTask(userId, async () => {
      await context.rateLimiter.consumeLimit('discovery', userId);
      return scan();
    });
  }

  router.get('/discovery', async (request, response) => {
    const { user, sessionId, query } = request;
    const getPage = () => getDiscoveryPage(context, user, { sessionId, cursor: query.cursor });
    response.json(await runScan(user.id, getPage));
  });

  router.post('/discovery/count', async (request, response) => {
    const { user, body } = request;
    const changes = validateInput(preferenceChangesSchema, body);
    const candidateCount = await runScan(user.id, () => getCandidateCount(context, user, changes));
    response.json({ candidateCount });
  });

  router.post('/discovery/status', async (request, response) => {
    const { userIds } = validateInput(candidateStatusSchema, request.body);
    const viewerId = request.user.id;
    const candidates = await findCandidateStatuses(context.database, { viewerId, userIds });
    response.json({ candidates });
  });

  router.get('/profiles/:userId', async (request, response) => {
    const userId = validateIdParameter(request, 'userId');
    response.json(await getVisibleProfile(context, request.user, userId));
  });

  router.get('/swipes', async (request, response) => {
    const { action } = validateInput(swipeHistorySchema, request.query);
    const after = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await getSwipeHistoryPage(context, request.user, { action, after }));
  });

  router.post('/swipes', async (request, response) => {
    const swipe = validateInput(swipeSchema, request.body);
    response.json(await recordSwipe(context, { ...swipe, fromUser: request.user.id }));
  });

  router.put('/swipes/:userId', async (request, response) => {
    const toUser = validateIdParameter(request, 'userId');
    const { action } = validateInput(swipeChangeSchema, request.body);
    response.json(await changeSwipe(context, { fromUser: request.user.id, toUser, action }));
  });

  return router;
}
