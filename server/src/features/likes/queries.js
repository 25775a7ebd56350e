export async function countIncomingLikes(client, { viewerId, limit }) {
  const row = await client.queryRow(
    {
      name: 'countIncomingLikes',
      text: 'SELECT count(*) FROM (SELECT FROM get_incoming_likes($1) LIMIT $2) incoming',
    },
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

/**
 * The same order as findLikesByTime, with the score before the time. It scores every like, then
 * checks visibility in that order until it has `limit` rows.
 */
export function findLikesByScore(client, { viewerId, after, limit }) {
  return client.queryRows(
    {
      name: 'findLikesByScore',
      text: `
        WITH ranked AS (
          SELECT scored.*
          FROM profiles viewer_profile
          JOIN preferences filters USING (user_id)
          CROSS JOIN build_search_profile(viewer_profile, filters) viewer
          -- get_candidate_page explains ROW and OFFSET 0.
          CROSS JOIN LATERAL (
            SELECT action, compute_score(ROW(viewer.*), ROW(filters.*), sender) AS score,
                   created_at AS time, from_user AS id
            FROM swipes
            JOIN search_profiles sender ON sender.user_id = from_user
            WHERE to_user = $1 AND action <> 'pass' AND NOT was_matched
            OFFSET 0
          ) scored
          WHERE viewer_profile.user_id = $1
            AND ($2::text IS NULL OR (action, score, time, id) < ($2, $3, $4, $5))
          ORDER BY action DESC, score DESC, time DESC, id DESC
          -- Keeps the visibility check after the sort.
          OFFSET 0
        )
        SELECT *
        FROM ranked
        WHERE EXISTS (
          SELECT FROM get_incoming_likes($1)
          -- These columns and OFFSET 0 make it a key lookup in either index of swipes.
          WHERE (action, created_at, from_user) = (ranked.action, ranked.time, ranked.id)
          OFFSET 0
        )
        ORDER BY action DESC, score DESC, time DESC, id DESC
        LIMIT $6`,
    },
    [viewerId, after?.action, after?.score, after?.time, after?.id, limit],
  );
}
