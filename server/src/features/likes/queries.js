export async function countIncomingLikes(client, { viewerId, limit }) {
  const row = await client.queryRow(
    'SELECT count(*) FROM (SELECT FROM get_incoming_likes($1) LIMIT $2) incoming',
    [viewerId, limit],
  );
  return row.count;
}

/** Super Likes come first, because 'superlike' sorts after 'like'. `after` may be null. */
export function findLikesByTime(client, { viewerId, after, limit }) {
  return client.queryRows(
    `SELECT action, created_at AS time, from_user AS id
     FROM get_incoming_likes($1)
     WHERE $2::text IS NULL OR (action, created_at, from_user) < ($2, $3, $4)
     ORDER BY action DESC, created_at DESC, from_user DESC
     LIMIT $5`,
    [viewerId, after?.action, after?.time, after?.id, limit],
  );
}

/** The same order as findLikesByTime, with the score before the time. It scores every like. */
export function findLikesByScore(client, { viewerId, after, limit }) {
  return client.queryRows(
    `SELECT incoming.*
     FROM profiles viewer_profile
     JOIN preferences filters USING (user_id)
     CROSS JOIN build_search_profile(viewer_profile, filters) viewer
     -- get_candidate_page explains ROW and OFFSET 0.
     CROSS JOIN LATERAL (
       SELECT action, compute_score(ROW(viewer.*), ROW(filters.*), sender) AS score,
              created_at AS time, from_user AS id
       FROM get_incoming_likes($1)
       OFFSET 0
     ) incoming
     WHERE viewer_profile.user_id = $1
       AND ($2::text IS NULL OR (action, score, time, id) < ($2, $3, $4, $5))
     ORDER BY action DESC, score DESC, time DESC, id DESC
     LIMIT $6`,
    [viewerId, after?.action, after?.score, after?.time, after?.id, limit],
  );
}
