import { readRendition } from '../../images/imageFiles.js';

/** Resolves to the bytes of the clear rendition of the photo or selfie frame at `storageKey`. */
export async function readClearImage(storage, storageKey) {
  return (await readRendition(storage, storageKey, 'clear')).content;
}
