import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useUploadPhoto } from '../api.js';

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
  const [uploads, setUploads] = useState([]);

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

  const removeAllUploads = useEffectEvent(() => uploads.forEach(removeUpload));
  useEffect(() => () => removeAllUploads(), []);

  return { uploads, startUploads, retryUpload, removeUpload };
}
