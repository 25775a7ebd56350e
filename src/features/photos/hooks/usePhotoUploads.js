import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { useUploadPhoto } from '../api.js';
import { useUploadCancellationQueue } from './useUploadCancellations.js';

function createUpload(file, fileIndex) {
  return {
    // It must be unique only among one member's photos.
    clientId: `${Date.now()}-${fileIndex}`,
    file,
    abortController: new AbortController(),
    progress: 0,
    error: null,
  };
}

/** Tracks the unfinished uploads. Unmounting cancels them and deletes their temporary files. */
export function usePhotoUploads() {
  const { crashReporter, imagePicker } = useServices();
  const photos = useAccount(account => account.photos);
  const queueCancellation = useUploadCancellationQueue();
  const [uploads, setUploads] = useState([]);
  // The account can show an upload's photo before its response arrives, or after it was lost.
  const isStored = upload => photos.some(photo => photo.clientId === upload.clientId);
  const unfinishedUploads = uploads.filter(upload => !isStored(upload));

  function updateUpload({ clientId }, changes) {
    setUploads(currentUploads =>
      currentUploads.map(upload =>
        upload.clientId === clientId ? { ...upload, ...changes } : upload,
      ),
    );
  }

  function removeUpload({ clientId, file, abortController }) {
    abortController.abort();
    imagePicker.deleteFile(file).catch(crashReporter.recordError);
    setUploads(currentUploads => currentUploads.filter(upload => upload.clientId !== clientId));
  }

  const { mutate: sendUpload } = useUploadPhoto({
    onProgress: (upload, progress) => updateUpload(upload, { progress }),
    onError: (upload, error) => updateUpload(upload, { error }),
    onSuccess: removeUpload,
  });

  function startUploads(files) {
    const newUploads = files.map(createUpload);
    setUploads(currentUploads => [...currentUploads, ...newUploads]);
    newUploads.forEach(upload => sendUpload(upload));
  }

  function retryUpload(upload) {
    updateUpload(upload, { progress: 0, error: null });
    sendUpload(upload);
  }

  function cancelUpload(upload) {
    removeUpload(upload);
    queueCancellation(upload.clientId);
  }

  const removeStoredUploads = useEffectEvent(() => uploads.filter(isStored).forEach(removeUpload));
  useEffect(() => removeStoredUploads(), [photos]);

  const cancelAllUploads = useEffectEvent(() => unfinishedUploads.forEach(cancelUpload));
  useEffect(() => () => cancelAllUploads(), []);

  return { uploads: unfinishedUploads, startUploads, retryUpload, cancelUpload };
}
