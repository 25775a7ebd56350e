import pg from 'pg';

/** Deletes at most `limit` rows whose `timeColumn` is before `cutoff`. Resolves to their count. */
export function deleteRowsBefore(client, { tableName, timeColumn, cutoff, limit }) {
  const table = pg.escapeIdentifier(tableName);
  return client.executeStatement(
    `DELETE FROM ${table}
     WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE ${pg.escapeIdentifier(timeColumn)} < $1::timestamptz LIMIT $2
     ))`,
    [cutoff, limit],
  );
}

/**
 * Resolves to a Map from each of the member's storage directories to the keys and prefixes that
 * rows refer to. It is empty for an unknown `userId`.
 */
export async function findStorageKeysByDirectory(client, userId) {
  const row = await client.queryRow(
    `SELECT
       ARRAY(SELECT storage_key FROM photos WHERE user_id = $1) AS photos,
       ARRAY(
         SELECT unnest(ARRAY[front_storage_key, pose_storage_key]) FROM selfies WHERE user_id = $1
       ) AS selfies,
       ARRAY(SELECT file_key FROM data_exports WHERE user_id = $1 AND status = 'ready') AS exports,
       ARRAY(
         SELECT storage_key
         FROM report_photos
         JOIN reports ON reports.id = report_photos.report_id
         WHERE reports.target_user_id = $1
       ) AS reports
     FROM users
     WHERE id = $1`,
    [userId],
  );
  return new Map(Object.entries(row ?? {}));
}
