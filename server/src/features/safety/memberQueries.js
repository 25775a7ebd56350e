/** Resolves to the match of two members, active or ended, or to null. */
export function findPairMatch(client, { userId, otherUserId }) {
  return client.queryRow(
    `SELECT id
     FROM matches
     WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)`,
    [userId, otherUserId],
  );
}

/**
 * True if `userId` has swiped on `otherUserId`, has received their like, or has had Discover and
 * joined before they left it. Current visibility is not required, so that pausing, unmatching or
 * blocking first avoids no block and no report.
 */
export async function couldHaveSeenMember(client, { userId, otherUserId }) {
  const row = await client.queryRow(
    `SELECT
     FROM profiles viewer
     WHERE viewer.user_id = $1 AND viewer.user_id <> $2
       AND (
         EXISTS (SELECT FROM swipes WHERE from_user = $1 AND to_user = $2)
         OR EXISTS (
           SELECT FROM swipes
           WHERE from_user = $2 AND to_user = $1
             AND (was_notified OR (action <> 'pass' AND NOT is_held))
         )
         OR (viewer.verification <> 'none' AND EXISTS (
           SELECT FROM search_profiles WHERE user_id = $2 AND NOT is_incognito
           UNION ALL
           SELECT FROM listing_ends WHERE user_id = $2 AND ended_at >= viewer.created_at
         ))
       )`,
    [userId, otherUserId],
  );
  return row !== null;
}

export function findPhotoState(client, photoId) {
  return client.queryRow('SELECT user_id, moderation FROM photos WHERE id = $1', [photoId]);
}

/** A deleted member stays reportable, without a name. */
export function findPastMatches(client, { userId, endedAfter, sortKey, limit }) {
  return client.queryRows(
    `WITH own_matches AS MATERIALIZED (
       SELECT match_id AS id, other_user_id AS user_id, matched_at, ended_at
       FROM match_sides
       WHERE user_id = $1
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
