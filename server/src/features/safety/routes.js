import { blockSchema, reportNoteSchema, reportSchema } from '@wiama/common/schemas/safety.js';
import { Router } from 'express';
import { decodeCursor } from '../../http/pagination.js';
import { timeSortKeySchema } from '../../http/timeSortKeySchema.js';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { blockMember, listBlocks, unblockMember } from './blocks.js';
import { addReportNote, createReport, listPastMatches } from './reports.js';

export function createSafetyRouter(context) {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const fields = validateInput(reportSchema, request.body);
    await context.rateLimiter.consumeLimit('report', request.user.id);
    response.status(201).json(await createReport(context, request.user.id, fields));
  });

  router.patch('/reports/:id', async (request, response) => {
    const reportId = validateIdParameter(request, 'id');
    const { note } = validateInput(reportNoteSchema, request.body);
    await context.rateLimiter.consumeLimit('report', request.user.id);
    response.json(await addReportNote(context, { reportId, reporterId: request.user.id, note }));
  });

  router.get('/me/past-matches', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await listPastMatches(context, request.user.id, sortKey));
  });

  router.get('/blocks', async (request, response) => {
    const sortKey = decodeCursor(request.query.cursor, timeSortKeySchema);
    response.json(await listBlocks(context, request.user.id, sortKey));
  });

  router.post('/blocks', async (request, response) => {
    const { blockedId } = validateInput(blockSchema, request.body);
    await blockMember(context, { blockerId: request.user.id, blockedId });
    response.status(201).json({ blockedId });
  });

  router.delete('/blocks/:userId', async (request, response) => {
    const blockedId = validateIdParameter(request, 'userId');
    await unblockMember(context, { blockerId: request.user.id, blockedId });
    response.status(204).end();
  });

  return router;
}
