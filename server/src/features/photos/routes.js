import { photoOrderSchema, photoSizeSchema, uploadIdSchema } from '@wiama/common/schemas/photos.js';
import { Router } from 'express';
import { validateIdParameter, validateInput } from '../../http/validateInput.js';
import { cancelUpload, readPhoto, removePhoto, reorderPhotos } from './service.js';

export function createPhotosRouter(context, { getAccount }) {
  const router = Router();

  router.get('/photos/:id', async (request, response) => {
    const { content, contentType } = await readPhoto(context, {
      photoId: validateIdParameter(request, 'id'),
      viewerId: request.user.id,
      forcesBlur: request.query.rendition === 'blurred',
      size: validateInput(photoSizeSchema, request.query).size,
    });
    response.type(contentType).send(content);
  });

  router.put('/me/photos/order', async (request, response) => {
    const { photoIds } = validateInput(photoOrderSchema, request.body);
    await reorderPhotos(context, request.user.id, photoIds);
    response.json(await getAccount(context, request.user.id));
  });

  router.delete('/me/photos/:id', async (request, response) => {
    await removePhoto(context, request.user.id, validateIdParameter(request, 'id'));
    response.json(await getAccount(context, request.user.id));
  });

  router.delete('/me/uploads/:clientId', async (request, response) => {
    const { clientId } = validateInput(uploadIdSchema, request.params);
    await cancelUpload(context, request.user.id, clientId);
    response.status(204).end();
  });

  return router;
}
