import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { subDays } from 'date-fns/subDays';
import { deleteRowsBefore, findStorageKeysByDirectory } from './cleanupQueries.js';

const DELETE_BATCH_SIZE = 1000;
// A younger file can belong to an upload whose row is not committed yet.
const MIN_ORPHAN_FILE_AGE_DAYS = 1;

// A row is deleted `retentionDays` after the time in its `timeColumn`.
const RETENTION_RULES = [
  // Messages and reactions go with their match.
  { tableName: 'matches', timeColumn: 'ended_at', retentionDays: ENDED_MATCH_RETENTION_DAYS },
  { tableName: 'sessions', timeColumn: 'expires_at', retentionDays: 0 },
  // A used challenge counts against the selfie attempt limit for one day.
  { tableName: 'selfie_challenges', timeColumn: 'expires_at', retentionDays: 2 },
  // After three days, no change of time zone can make the date current again.
  { tableName: 'daily_quotas', timeColumn: 'date_local', retentionDays: 3 },
  { tableName: 'notifications', timeColumn: 'created_at', retentionDays: 90 },
];

const userIdSchema = createIdSchema();

export async function deleteExpiredRows({ clock, database }) {
  for (const { tableName, timeColumn, retentionDays } of RETENTION_RULES) {
    const cutoff = subDays(clock.now(), retentionDays);
    const batch = { tableName, timeColumn, cutoff, limit: DELETE_BATCH_SIZE };
    let deletedRowCount;
    do {
      deletedRowCount = await deleteRowsBefore(database, batch);
    } while (deletedRowCount === DELETE_BATCH_SIZE);
  }
}

/**
 * Deletes the files that an interrupted upload, removal or export left behind. Files of an unknown
 * user or in an unknown directory are kept, so that neither the wrong database nor a new kind of
 * file causes a loss.
 */
export async function deleteOrphanFiles({ clock, database, storage }) {
  const modifiedBefore = subDays(clock.now(), MIN_ORPHAN_FILE_AGE_DAYS);
  let ownerId;
  let keysByDirectory;
  for await (const { key, modifiedAt } of storage.listFiles('')) {
    const [userId, directory] = key.split('/');
    if (modifiedAt >= modifiedBefore || !userIdSchema.isValidSync(userId)) {
      continue;
    }
    // A member's files are listed consecutively, so each member costs one query.
    if (userId !== ownerId) {
      ownerId = userId;
      keysByDirectory = await findStorageKeysByDirectory(database, userId);
    }
    const referencedKeys = keysByDirectory.get(directory);
    if (referencedKeys && !referencedKeys.some(referencedKey => key.startsWith(referencedKey))) {
      await storage.deleteFile(key);
    }
  }
}
