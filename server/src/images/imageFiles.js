import { buffer as readStream } from 'node:stream/consumers';
import { ApiError } from '../http/ApiError.js';

// The storage key of an image is a prefix, such as `<userId>/photos/<photoId>/`, with one file
// for each rendition under it.
const RENDITION_FILES = {
  clear: { fileName: 'clear.jpg', contentType: 'image/jpeg' },
  blurred: { fileName: 'blurred.webp', contentType: 'image/webp' },
};

export async function writeRenditions(storage, storageKey, renditions) {
  for (const [rendition, { fileName }] of Object.entries(RENDITION_FILES)) {
    await storage.writeFile(`${storageKey}${fileName}`, renditions[rendition]);
  }
}

/** Resolves to `{content, contentType}` for the `rendition` 'clear' or 'blurred'. */
export async function readRendition(storage, storageKey, rendition) {
  const { fileName, contentType } = RENDITION_FILES[rendition];
  const stream = await storage.openFile(`${storageKey}${fileName}`);
  if (!stream) {
    throw new ApiError('not_found', `The image has no file for rendition ${rendition}`);
  }
  return { content: await readStream(stream), contentType };
}

/** Resolves to the bytes of the clear rendition. */
export async function readClearImage(storage, storageKey) {
  return (await readRendition(storage, storageKey, 'clear')).content;
}
