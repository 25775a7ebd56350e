import { discardFiles } from '../../storage/fileDeletion.js';
import { findPhotoStorageKeys, findProfileText } from './evidenceQueries.js';

/**
 * Resolves to the only evidence that is copied when a report is made. Photos and messages are
 * referred to, so a report depends neither on the storage nor on the length of the chat.
 */
export async function createSnapshot(client, targetUserId) {
  return { profile: await findProfileText(client, targetUserId) };
}

/**
 * When `transaction` commits, deletes the files of each of `photos` that neither the profile nor a
 * report refers to. The caller has locked `userId`, their owner.
 */
export async function discardUnreferencedPhotos(context, transaction, userId, photos) {
  const referencedPhotos = await findPhotoStorageKeys(transaction, userId);
  for (const { storageKey } of photos) {
    if (!referencedPhotos.some(photo => photo.storageKey === storageKey)) {
      transaction.runAfterCommit(() => discardFiles(context, storageKey));
    }
  }
}
