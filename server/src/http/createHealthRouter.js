import { Router } from 'express';
import { ApiError } from './ApiError.js';

export function createHealthRouter({ database }) {
  const router = Router();

  router.get('/health', async (request, response) => {
    try {
      await database.executeStatement('SELECT 1');
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new ApiError('service_unavailable', 'The database is unreachable');
    }
    response.json({ status: 'ok' });
  });

  return router;
}
