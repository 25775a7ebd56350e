/** Resolves to the match of two members, active or ended, or to null. */
export function findPairMatch(client, { userId, otherUserId }) {
  return client.queryRow(
    `SELECT id, last_sequence
     FROM matches
     WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)`,
    [userId, otherUserId],
  );
}

/** Only a decision on a report can take a profile's approval away. */
export async function wasProfileEverApproved(client, userId) {
  const profile = await client.queryRow(
    `SELECT FROM profiles
     WHERE user_id = $1
       AND (moderation = 'approved' OR EXISTS (SELECT FROM reports WHERE target_user_id = $1))`,
    [userId],
  );
  return profile !== null;
}

export async function insertBlock(client, { blockerId, blockedId, createdAt }) {
  await client.executeStatement(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, createdAt],
  );
}

export async function deleteBlock(client, { blockerId, blockedId }) {
  await client.executeStatement('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export function findBlocks(client, { blockerId, sortKey, limit }) {
  return client.queryRows(
    `SELECT block.blocked_id, profile.first_name, block.created_at
     FROM blocks block
     JOIN users ON users.id = block.blocked_id
     JOIN profiles profile ON profile.user_id = block.blocked_id
     WHERE block.blocker_id = $1
       AND users.status <> 'deleted'
       AND ($2::timestamptz IS NULL OR (block.created_at, block.blocked_id) < ($2, $3))
     ORDER BY block.created_at DESC, block.blocked_id DESC
     LIMIT $4`,
    [blockerId, sortKey?.time, sortKey?.id, limit],
  );
}

/**
 * A match with a suspended member is listed like an ended one, so that the list does not reveal the
 * suspension. A deleted member stays reportable, without a name.
 */
export function findPastMatches(client, { userId, endedAfter, sortKey, limit }) {
  return client.queryRows(
    `WITH own_matches AS MATERIALIZED (
       SELECT side.match_id AS id, side.other_user_id AS user_id, side.matched_at,
              coalesce(
                side.ended_at,
                (SELECT suspended_at FROM users WHERE id = side.other_user_id)
              ) AS ended_at
       FROM match_sides side
       WHERE side.user_id = $1
     ),
     page AS (
       SELECT *
       FROM own_matches
       WHERE ended_at > $2 AND ($3::timestamptz IS NULL OR (ended_at, id) < ($3, $4))
       ORDER BY ended_at DESC, id DESC
       LIMIT $5
     )
     SELECT page.*, profile.gender,
            CASE WHEN users.status <> 'deleted' THEN profile.first_name END AS first_name,
            EXISTS (
              SELECT FROM reports WHERE reporter_id = $1 AND target_user_id = page.user_id
            ) AS is_reported
     FROM page
     JOIN users ON users.id = page.user_id
     JOIN profiles profile ON profile.user_id = page.user_id
     ORDER BY page.ended_at DESC, page.id DESC`,
    [userId, endedAfter, sortKey?.time, sortKey?.id, limit],
  );
}
