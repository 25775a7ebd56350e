/** Blocks the sign-in subject of `blockedId`. `cause` is 'block' or 'report'. */
export async function insertBlock(client, { blockerId, blockedId, cause, createdAt }) {
  await client.executeStatement(
    `INSERT INTO blocks (blocker_id, blocker_subject_hash, blocked_id, blocked_subject_hash,
                         is_inherited, cause, created_at)
     SELECT blocker.*, blocked.*, blocked.id <> $2, $3, $4
     FROM get_latest_account($1) blocker, get_latest_account($2) blocked
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, cause, createdAt],
  );
}

/**
 * Resolves to whether a block was removed. An inherited one stays: the profile that would appear in
 * the blocker's Discover would identify the member's new account.
 */
export async function deleteBlock(client, { blockerId, blockedId }) {
  const rowCount = await client.executeStatement(
    `DELETE FROM blocks
     WHERE blocker_id = $1 AND blocked_id = $2 AND cause = 'block' AND NOT is_inherited`,
    [blockerId, blockedId],
  );
  return rowCount > 0;
}

export function findBlocks(client, { blockerId, sortKey, limit }) {
  return client.queryRows(
    `SELECT block.blocked_id, profile.first_name, block.created_at
     FROM blocks block
     JOIN users ON users.id = block.blocked_id
     JOIN profiles profile ON profile.user_id = block.blocked_id
     WHERE block.blocker_id = $1
       AND block.cause = 'block'
       AND NOT block.is_inherited
       AND users.status <> 'deleted'
       AND ($2::timestamptz IS NULL OR (block.created_at, block.blocked_id) < ($2, $3))
     ORDER BY block.created_at DESC, block.blocked_id DESC
     LIMIT $4`,
    [blockerId, sortKey?.time, sortKey?.id, limit],
  );
}

export async function insertUnblock(client, userId, createdAt) {
  await client.executeStatement('INSERT INTO unblocks (user_id, created_at) VALUES ($1, $2)', [
    userId,
    createdAt,
  ]);
}

export async function countUnblocks(client, userId, createdAfter) {
  const row = await client.queryRow(
    'SELECT count(*) FROM unblocks WHERE user_id = $1 AND created_at > $2',
    [userId, createdAfter],
  );
  return row.count;
}
