import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountWriter } from '../account/api.js';

// On Android the timeout spans the whole transfer.
const UPLOAD_TIMEOUT_MS = 90_000;

async function postPhoto(httpClient, { clientId, file, abortController }, onProgress) {
  const form = new FormData();
  form.append('mediaType', 'photo');
  form.append('clientId', clientId);
  form.append('file', file.uploadPart);
  const response = await httpClient.post('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal: abortController.signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

function addPhotoIfMissing(account, photo) {
  const isMissing = account?.photos.every(({ id }) => id !== photo.id);
  return isMissing ? { ...account, photos: [...account.photos, photo] } : account;
}

/**
 * The mutation of POST /media for an upload, `{clientId, file, abortController}`. Uploads run one
 * at a time, so photos keep the order in which they were picked.
 */
export function useUploadPhoto({ onProgress, onSuccess, onError }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: upload => postPhoto(httpClient, upload, progress => onProgress(upload, progress)),
    scope: { id: 'photo-upload' },
    onSuccess(photo, upload) {
      queryClient.setQueryData(QUERY_KEYS.account, account => addPhotoIfMissing(account, photo));
      onSuccess(upload);
    },
    onError: (error, upload) => onError(upload, error),
  });
}

export function useReorderPhotos() {
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: async photoIds => (await httpClient.put('/me/photos/order', { photoIds })).data,
    scope: { id: 'account' },
    onSuccess: useAccountWriter(),
  });
}

export function useRemovePhoto() {
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: async photoId => (await httpClient.delete(`/me/photos/${photoId}`)).data,
    scope: { id: 'account' },
    onSuccess: useAccountWriter(),
  });
}
