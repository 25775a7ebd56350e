import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { subDays } from 'date-fns/subDays';
import { findUser } from '../users/queries.js';
import { deleteRowsBefore } from './cleanupQueries.js';

const DELETE_BATCH_SIZE = 1000;
// A more recent file can belong to an upload whose row is not committed yet.
const MIN_ORPHAN_FILE_AGE_DAYS = 1;

const userIdSchema = createIdSchema();

export async function deleteExpiredRows({ clock, database, features }) {
  const retentionRules = features.flatMap(feature => feature.retentionRules ?? []);
  for (const { tableName, timeColumn, retentionDays } of retentionRules) {
    const cutoff = subDays(clock.now(), retentionDays);
    const batch = { tableName, timeColumn, cutoff, limit: DELETE_BATCH_SIZE };
    let deletedRowCount;
    do {
      deletedRowCount = await deleteRowsBefore(database, batch);
    } while (deletedRowCount === DELETE_BATCH_SIZE);
  }
}

/** Resolves to the keys that rows refer to, or to null for an unknown `userId` or `directory`. */
async function findReferencedKeys({ database, features }, { userId, directory }) {
  const feature = features.find(({ storedFiles }) => storedFiles?.directory === directory);
  if (!feature?.storedFiles || !(await findUser(database, userId))) {
    return null;
  }
  const rows = await feature.storedFiles.findStorageKeys(database, userId);
  return rows.map(row => row.storageKey);
}

/**
 * Deletes the files that an interrupted upload, removal or export left behind. Files of an unknown
 * user or in an unknown directory are kept, so that neither the wrong database nor a new kind of
 * file causes a loss.
 */
export async function deleteOrphanFiles(context) {
  const { clock, storage } = context;
  const modifiedBefore = subDays(clock.now(), MIN_ORPHAN_FILE_AGE_DAYS);
  let currentPrefix;
  let referencedKeys;
  for await (const { key, modifiedAt } of storage.listFiles('')) {
    const [userId, directory] = key.split('/');
    if (modifiedAt >= modifiedBefore || !userIdSchema.isValidSync(userId)) {
      continue;
    }
    // The files of one directory are listed consecutively, so its keys are read once.
    const prefix = `${userId}/${directory}/`;
    if (prefix !== currentPrefix) {
      currentPrefix = prefix;
      referencedKeys = await findReferencedKeys(context, { userId, directory });
    }
    if (referencedKeys && !referencedKeys.some(referencedKey => key.startsWith(referencedKey))) {
      await storage.deleteFile(key);
    }
  }
}
