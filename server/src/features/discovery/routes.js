import { swipeSchema } from '@wiama/common/schemas/discovery.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { getVisibleProfile } from './publicProfiles.js';
import { recordSwipe } from './recordSwipe.js';
import { getDiscoveryPage } from './service.js';

export function createDiscoveryRouter(context) {
  const router = Router();

  router.get('/discovery', async (request, response) => {
    response.json(await getDiscoveryPage(context, request.user, request.query.cursor));
  });

  router.get('/profiles/:userId', async (request, response) => {
    const userId = validateIdParameter(request, 'userId');
    response.json(await getVisibleProfile(context, request.user, userId));
  });

  router.post('/swipes', async (request, response) => {
    const swipe = validateInput(swipeSchema, request.body);
    response.json(await recordSwipe(context, request.user.id, swipe));
  });

  return router;
}
