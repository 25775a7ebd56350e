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

/** Resolves to `{storageKeys}`, every key or prefix that the member's rows refer to, or to null. */
export function findFileOwner(client, userId) {
  return client.queryRow(
    `SELECT ARRAY(
       SELECT storage_key FROM photos WHERE user_id = $1
       UNION ALL
       SELECT unnest(ARRAY[front_storage_key, pose_storage_key]) FROM selfies WHERE user_id = $1
       UNION ALL
       SELECT file_key FROM data_exports WHERE user_id = $1 AND file_key IS NOT NULL
       UNION ALL
       SELECT storage_key
       FROM report_photos
       JOIN reports ON reports.id = report_photos.report_id
       WHERE reports.target_user_id = $1
     ) AS storage_keys
     FROM users
     WHERE id = $1`,
    [userId],
  );
}
