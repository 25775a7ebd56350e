const EXPORT_COLUMNS = 'id, status, file_key, requested_at, expires_at';

export function findExport(client, userId) {
  return client.queryRow(`SELECT ${EXPORT_COLUMNS} FROM data_exports WHERE user_id = $1`, [userId]);
}

export function findRequestedExport(client, exportId) {
  return client.queryRow(
    "SELECT user_id FROM data_exports WHERE id = $1 AND status = 'requested'",
    [exportId],
  );
}

export function findStalledExports(client, requestedBefore) {
  return client.queryRows(
    "SELECT id, user_id FROM data_exports WHERE status = 'requested' AND requested_at < $1",
    [requestedBefore],
  );
}

export function findExpiredExports(client, now) {
  return client.queryRows(
    "SELECT id, file_key FROM data_exports WHERE status = 'ready' AND expires_at <= $1",
    [now],
  );
}

export function findExportStorageKeys(client, userId) {
  return client.queryRows(
    "SELECT file_key AS storage_key FROM data_exports WHERE user_id = $1 AND status = 'ready'",
    [userId],
  );
}

export function insertExport(client, userId, now) {
  return client.queryRow(
    `INSERT INTO data_exports (user_id, requested_at) VALUES ($1, $2) RETURNING ${EXPORT_COLUMNS}`,
    [userId, now],
  );
}

export async function markExportReady(client, { exportId, fileKey, expiresAt }) {
  await client.executeStatement(
    `UPDATE data_exports
     SET status = 'ready', file_key = $2, expires_at = $3
     WHERE id = $1 AND status = 'requested'`,
    [exportId, fileKey, expiresAt],
  );
}

export async function markExportExpired(client, exportId) {
  await client.executeStatement(
    "UPDATE data_exports SET status = 'expired', file_key = NULL WHERE id = $1",
    [exportId],
  );
}

export async function deleteExport(client, userId) {
  await client.executeStatement('DELETE FROM data_exports WHERE user_id = $1', [userId]);
}
