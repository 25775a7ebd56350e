import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { deleteAccount } from './deletionService.js';
import { getExport, openExportFile, requestExport } from './exportService.js';

async function sendDownload(stream, response) {
  try {
    await pipeline(stream, response);
  } catch (error) {
    // This code means that the client cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}

export function createSettingsRouter(context) {
  const router = Router();

  router.post('/me/export', async (request, response) => {
    response.status(201).json(await requestExport(context, request.user.id));
  });

  router.get('/me/export', async (request, response) => {
    response.json(await getExport(context, request.user.id));
  });

  router.get('/me/export/file', async (request, response) => {
    const stream = await openExportFile(context, request.user.id);
    await sendDownload(stream, response.attachment('wiama-export.zip'));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.user.id);
    response.status(204).end();
  });

  return router;
}
