import { citySearchSchema } from '@wiama/common/schemas/profile.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { searchCities } from './service.js';

export function createCitiesRouter(context) {
  const router = Router();

  router.get('/cities', async (request, response) => {
    const { query } = validateInput(citySearchSchema, request.query);
    response.json({ cities: await searchCities(context, request.user.id, query) });
  });

  return router;
}
