export async function markUserDeleted(client, userId, now) {
  await client.executeStatement(
    "UPDATE users SET status = 'deleted', deleted_at = $2 WHERE id = $1 AND status <> 'deleted'",
    [userId, now],
  );
}

export function findDeletedUsers(client, deletedBefore) {
  return client.queryRows(
    "SELECT id FROM users WHERE status = 'deleted' AND deleted_at <= $1 ORDER BY deleted_at",
    [deletedBefore],
  );
}

/**
 * Foreign keys cascade to the member's other rows. Jobs have no such keys, so every job about a
 * member has `userId` in its data.
 */
export async function deleteUserRows(client, userId) {
  await client.executeStatement(
    `WITH deleted_jobs AS (DELETE FROM pgboss.job WHERE data ->> 'userId' = $1),
          deleted_archived_jobs AS (DELETE FROM pgboss.archive WHERE data ->> 'userId' = $1)
     DELETE FROM users WHERE id = $1::uuid`,
    [userId],
  );
}
