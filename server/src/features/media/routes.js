import { uploadFieldsSchema } from '@wiama/common/schemas/photos.js';
import { Router } from 'express';
import { validateInput } from '../../http/validateInput.js';
import { addPhoto } from '../photos/service.js';
import { submitSelfie } from '../verification/service.js';
import { createUploadQueue } from './createUploadQueue.js';
import { readUploadForm } from './readUploadForm.js';

async function receiveMedia(context, request, response) {
  const { fields, getFile } = await readUploadForm(request, response);
  const { mediaType, clientId } = validateInput(uploadFieldsSchema, fields);
  if (mediaType === 'photo') {
    return addPhoto(context, request.user.id, { file: getFile('file'), clientId });
  }
  return submitSelfie(context, request.user.id, {
    fields,
    frontFile: getFile('frontFile'),
    poseFile: getFile('poseFile'),
  });
}

export function createMediaRouter(context) {
  const router = Router();
  const uploadQueue = createUploadQueue();

  router.post('/media', async (request, response) => {
    const userId = request.user.id;
    await context.rateLimiter.consumeLimit('upload', userId);
    const media = await uploadQueue.runUpload(userId, () =>
      receiveMedia(context, request, response),
    );
    response.status(201).json(media);
  });

  return router;
}
