import { createThumbnail } from '../../images/createThumbnail.js';
import {
  findRendition,
  readClearImage,
  readRendition,
  writeRenditions,
} from '../../images/imageFiles.js';
import { lockPhotoAgainstDeletion } from './queries.js';

async function storeThumbnail({ database, storage }, { photoId, storageKey }) {
  const thumbnail = await createThumbnail(await readClearImage(storage, storageKey));
  // Without the lock, the file could be written after the deletion of the photo's other files.
  await database.runTransaction(async transaction => {
    if (await lockPhotoAgainstDeletion(transaction, photoId)) {
      await writeRenditions(storage, storageKey, { thumbnail });
    }
  });
}

/** Reads the clear thumbnail of `photo`, `{photoId, storageKey}`. Its first read creates it. */
export async function readThumbnail(context, photo) {
  const file = await findRendition(context.storage, photo.storageKey, 'thumbnail');
  if (file) {
    return file;
  }
  await storeThumbnail(context, photo);
  return readRendition(context.storage, photo.storageKey, 'thumbnail');
}
