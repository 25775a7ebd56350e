import { Router } from 'express';
import { validateIdParameter } from '../../http/validateInput.js';
import { readPhoto } from './service.js';

export function createPhotosRouter(context) {
  const router = Router();

  router.get('/photos/:id', async (request, response) => {
    const { content, contentType } = await readPhoto(context, {
      photoId: validateIdParameter(request, 'id'),
      viewerId: request.user.id,
      forcesBlur: request.query.rendition === 'blurred',
    });
    response.type(contentType).send(content);
  });

  return router;
}
