import { readRendition } from '../../images/imageFiles.js';

/** Resolves to the faces in the clear rendition of the photo or selfie frame at `storageKey`. */
export async function detectStoredFaces({ storage, imageModels }, storageKey) {
  const { content } = await readRendition(storage, storageKey, 'clear');
  return imageModels.detectFaces(content);
}
