import { Router } from 'express';
import { assertWritable } from '../database/assertWritable.js';
import { ApiError } from './ApiError.js';

export function createHealthRouter({ database }) {
  const router = Router();

  router.get('/health', async (request, response) => {
    try {
      await assertWritable(database.pool);
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new ApiError('service_unavailable', 'The database is unreachable or read-only');
    }
    response.json({ status: 'ok' });
  });

  return router;
}
