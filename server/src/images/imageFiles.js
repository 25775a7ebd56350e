import { buffer as readStream } from 'node:stream/consumers';
import { ApiError } from '../http/ApiError.js';

// The storage key of an image is a prefix, such as `<userId>/photos/<photoId>/`, with one file
// for each rendition under it.
const RENDITION_FILES = {
  clear: { fileName: 'clear.jpg', contentType: 'image/jpeg' },
  blurred: { fileName: 'blurred.webp', contentType: 'image/webp' },
  thumbnail: { fileName: 'thumbnail.webp', contentType: 'image/webp' },
};

export async function writeRenditions(storage, storageKey, renditions) {
  for (const [rendition, content] of Object.entries(renditions)) {
    await storage.writeFile(`${storageKey}${RENDITION_FILES[rendition].fileName}`, content);
  }
}

/** Resolves to `{content, contentType}` for a `rendition` of RENDITION_FILES, or to null. */
export async function findRendition(storage, storageKey, rendition) {
  const { fileName, contentType } = RENDITION_FILES[rendition];
  const stream = await storage.openFile(`${storageKey}${fileName}`);
  return stream && { content: await readStream(stream), contentType };
}

/** Like findRendition, but throws `not_found` for a missing file. */
export async function readRendition(storage, storageKey, rendition) {
  const file = await findRendition(storage, storageKey, rendition);
  if (!file) {
    throw new ApiError('not_found', `The image has no file for rendition ${rendition}`);
  }
  return file;
}

/** Resolves to the bytes of the clear rendition. */
export async function readClearImage(storage, storageKey) {
  return (await readRendition(storage, storageKey, 'clear')).content;
}
