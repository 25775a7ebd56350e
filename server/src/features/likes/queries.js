export async function countIncomingLikes(client, { viewerId, limit }) {
  const row = await client.queryRow(
    'SELECT count(*) FROM (SELECT FROM get_incoming_likes($1) LIMIT $2) incoming',
    [viewerId, limit],
  );
  return row.count;
}

/** Super Likes come first, because 'superlike' sorts after 'like'. `after` may be null. */
export function findIncomingLikes(client, { viewerId, after, limit }) {
  return client.queryRows(
    `SELECT action, created_at AS time, from_user AS id
     FROM get_incoming_likes($1)
     WHERE $2::text IS NULL OR (action, created_at, from_user) < ($2, $3, $4)
     ORDER BY action DESC, created_at DESC, from_user DESC
     LIMIT $5`,
    [viewerId, after?.action, after?.time, after?.id, limit],
  );
}
