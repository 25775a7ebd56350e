import { readClearImage } from '../../images/imageFiles.js';
import { findPreferences } from '../preferences/queries.js';
import { findOwnProfile } from '../profile/queries.js';
import {
  COLLECTION_NAMES,
  findAccountRecord,
  findCollection,
  findMatchRecords,
  findPhotoRecords,
  findSelfieRecords,
  findSentMessageRecords,
} from './memberDataQueries.js';

function createJsonEntry(baseName, value) {
  return { name: `${baseName}.json`, content: JSON.stringify(value, null, 2) };
}

async function createImageEntry(storage, baseName, storageKey) {
  return { name: `${baseName}.jpg`, content: await readClearImage(storage, storageKey) };
}

async function* listImageEntries({ database, storage }, userId) {
  const photos = await findPhotoRecords(database, userId);
  yield createJsonEntry('photos', photos);
  for (const { id, storageKey } of photos) {
    yield createImageEntry(storage, `photos/${id}`, storageKey);
  }

  const selfies = await findSelfieRecords(database, userId);
  yield createJsonEntry('selfies', selfies);
  for (const { id, frontStorageKey, poseStorageKey } of selfies) {
    yield createImageEntry(storage, `selfies/${id}-front`, frontStorageKey);
    yield createImageEntry(storage, `selfies/${id}-pose`, poseStorageKey);
  }
}

async function* listChatEntries(database, userId) {
  const matches = await findMatchRecords(database, userId);
  yield createJsonEntry('matches', matches);
  for (const { id: matchId } of matches) {
    const messages = await findSentMessageRecords(database, { matchId, userId });
    if (messages.length > 0) {
      yield createJsonEntry(`messages/${matchId}`, messages);
    }
  }
}

/** Yields `{name, content}` for each file in the export of `userId`. */
export async function* listExportEntries(context, userId) {
  const { database } = context;
  yield createJsonEntry('account', await findAccountRecord(database, userId));
  yield createJsonEntry('profile', await findOwnProfile(database, userId));
  yield createJsonEntry('preferences', await findPreferences(database, userId));
  for (const collectionName of COLLECTION_NAMES) {
    yield createJsonEntry(collectionName, await findCollection(database, collectionName, userId));
  }
  yield* listChatEntries(database, userId);
  yield* listImageEntries(context, userId);
}
