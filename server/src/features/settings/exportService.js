import { EXPORT_RETENTION_DAYS } from '@wiama/common/limits.js';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import {
  deleteExport,
  findExpiredExports,
  findExport,
  findRequestedExport,
  findStalledExports,
  insertExport,
  markExportExpired,
  markExportReady,
} from './exportQueries.js';
import { listExportEntries } from './listExportEntries.js';
import { writeZipFile } from './writeZipFile.js';

export const BUILD_EXPORT_JOB = 'build-export';
// By then the queue has used all its retries.
const STALLED_EXPORT_AGE_HOURS = 1;

/** Requests an export in place of the previous one. One that is still being built is kept. */
export function requestExport({ clock, database, jobQueue, storage }, userId) {
  return runWithUserLocks(database, [userId], async transaction => {
    const previousExport = await findExport(transaction, userId);
    if (previousExport?.status === 'requested') {
      return previousExport;
    }
    if (previousExport?.fileKey) {
      transaction.runAfterCommit(() => storage.deleteFile(previousExport.fileKey));
    }
    await deleteExport(transaction, userId);
    const dataExport = await insertExport(transaction, userId, clock.now());
    await jobQueue.enqueueJob(transaction, BUILD_EXPORT_JOB, { userId, exportId: dataExport.id });
    return dataExport;
  });
}

/** An export counts as expired from `expiresAt`, even before its file is deleted. */
export async function getExport({ clock, database }, userId) {
  const dataExport = await findExport(database, userId);
  if (!dataExport) {
    throw new ApiError('not_found', `User ${userId} has requested no export`);
  }
  const hasExpired = dataExport.status === 'ready' && dataExport.expiresAt <= clock.now();
  return hasExpired ? { ...dataExport, status: 'expired', fileKey: null } : dataExport;
}

/** Resolves to a readable stream of the member's finished zip. */
export async function openExportFile(context, userId) {
  const { id, status, fileKey, expiresAt } = await getExport(context, userId);
  if (status === 'expired') {
    throw new ApiError('export_expired', `Export ${id} expired at ${expiresAt.toISOString()}`);
  }
  const stream = fileKey && (await context.storage.openFile(fileKey));
  if (!stream) {
    throw new ApiError('not_found', `Export ${id} has status ${status} and no file`);
  }
  return stream;
}

export async function buildExport(context, { exportId }) {
  const { clock, database, storage } = context;
  const dataExport = await findRequestedExport(database, exportId);
  if (!dataExport) {
    return;
  }
  const fileKey = `${dataExport.userId}/exports/${exportId}.zip`;
  await writeZipFile(storage, fileKey, listExportEntries(context, dataExport.userId));
  // addDays would follow the daylight saving changes of the server's time zone.
  const expiresAt = addHours(clock.now(), EXPORT_RETENTION_DAYS * 24);
  await markExportReady(database, { exportId, fileKey, expiresAt });
}

export async function requeueStalledExports({ clock, database, jobQueue }) {
  await database.runTransaction(async transaction => {
    const requestedBefore = subHours(clock.now(), STALLED_EXPORT_AGE_HOURS);
    for (const { id, userId } of await findStalledExports(transaction, requestedBefore)) {
      await jobQueue.enqueueJob(transaction, BUILD_EXPORT_JOB, { userId, exportId: id });
    }
  });
}

export async function deleteExpiredExports({ clock, database, storage }) {
  for (const { id, fileKey } of await findExpiredExports(database, clock.now())) {
    await storage.deleteFile(fileKey);
    await markExportExpired(database, id);
  }
}
