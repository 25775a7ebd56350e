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
 * True for a match, or if `userId` has ever had Discover and `otherUserId` has ever been in it.
 * Current visibility is not required, so that pausing, unmatching or blocking first avoids no block
 * and no report. A rejected selfie was once pending, and only a report can hide an approved profile.
 */
export async function couldHaveSeenMember(client, { userId, otherUserId }) {
  const row = await client.queryRow(
    `SELECT
     FROM profiles viewer, profiles member
     WHERE viewer.user_id = $1 AND member.user_id = $2 AND viewer.user_id <> member.user_id
       AND (
         EXISTS (SELECT FROM match_sides WHERE user_id = $1 AND other_user_id = $2)
         OR (
           viewer.verification <> 'none'
           AND ((member.verification = 'verified' AND member.moderation = 'approved')
                OR EXISTS (SELECT FROM reports WHERE target_user_id = $2))
         )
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
