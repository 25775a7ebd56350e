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
