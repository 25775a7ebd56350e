// On Android the timeout spans the whole transfer.
export const UPLOAD_TIMEOUT_MS = 90_000;

/** Sends `fields` to POST /media as a multipart form. `onProgress` receives a number from 0 to 1. */
export async function postMedia(httpClient, fields, { signal, onProgress }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  const response = await httpClient.post('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return response.data;
}
