import { randomUUID } from 'node:crypto';
import { readRendition, writeRenditions } from '../../images/imageFiles.js';
import { discardFiles } from '../../storage/fileDeletion.js';
import {
  deleteReportPhotos,
  findProfileText,
  findSentMessages,
  insertReportPhoto,
} from './snapshotQueries.js';

const SURROUNDING_MESSAGE_COUNT = 5;
const LATEST_MESSAGE_COUNT = 20;

/** The part of a chat that a moderator may read when one message is reported. */
export function getSurroundingRange({ matchId, sequence }) {
  return {
    matchId,
    firstSequence: sequence - SURROUNDING_MESSAGE_COUNT,
    lastSequence: sequence + SURROUNDING_MESSAGE_COUNT,
  };
}

/** The part of a chat that a moderator may read when one member of a match reports the other. */
export function getLatestRange({ id, lastSequence }) {
  return { matchId: id, firstSequence: lastSequence - LATEST_MESSAGE_COUNT + 1, lastSequence };
}

/** Resolves to the target's profile text and, with a `messageRange`, their messages in it. */
export async function createTextSnapshot(client, { targetUserId, messageRange }) {
  const profile = await findProfileText(client, targetUserId);
  if (!messageRange) {
    return { profile, messages: [] };
  }
  const { firstSequence, lastSequence } = messageRange;
  const messages = await findSentMessages(client, { ...messageRange, senderId: targetUserId });
  return { profile, messages, firstSequence, lastSequence };
}

function getStoragePrefix({ reportId, targetUserId }) {
  return `${targetUserId}/reports/${reportId}/`;
}

/** Copies the files of `photos`, so that the report keeps them if their owner deletes them. */
export async function createPhotoSnapshot({ storage }, transaction, { photos, ...report }) {
  for (const [position, photo] of photos.entries()) {
    const id = randomUUID();
    const storageKey = `${getStoragePrefix(report)}${id}/`;
    const clear = await readRendition(storage, photo.storageKey, 'clear');
    const blurred = await readRendition(storage, photo.storageKey, 'blurred');
    await writeRenditions(storage, storageKey, { clear: clear.content, blurred: blurred.content });
    await insertReportPhoto(transaction, { id, reportId: report.reportId, storageKey, position });
  }
}

export async function deletePhotoSnapshot(context, transaction, report) {
  await deleteReportPhotos(transaction, report.reportId);
  transaction.runAfterCommit(() => discardFiles(context, getStoragePrefix(report)));
}
