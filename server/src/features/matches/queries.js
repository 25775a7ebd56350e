// Completes a query whose `side` holds rows of readable_match_sides.
const SELECT_MATCHES = `
  SELECT matches.id, matches.created_at, matches.version, matches.last_sequence,
    side.other_user_id, side.is_available, other_profile.first_name, other_profile.gender,
    is_photo_access_granted(matches, side.user_id) AS is_photo_access_granted,
    CASE WHEN matches.has_guardian THEN get_chat_guardians(matches.id) ELSE '[]' END AS guardians,
    is_match_opened(matches, side.user_id) AS is_opened,
    count_unread_messages(side.match_id, side.other_user_id) AS unread_count,
    (
      SELECT coalesce(min(sequence) - 1, matches.last_sequence) FROM unread_messages
      WHERE match_id = side.match_id AND sender_id = side.other_user_id
    ) AS read_sequence,
    ARRAY(
      SELECT priority FROM unnest(own_profile.priorities) priority
      WHERE priority = ANY (other_profile.priorities)
    ) AS shared_priorities,
    (
      SELECT id FROM photos
      WHERE user_id = side.other_user_id AND photos.moderation = 'approved'
        AND other_profile.moderation = 'approved' AND side.is_available
      ORDER BY position
      LIMIT 1
    ) AS photo_id,
    can_view_clear_photo(side.user_id, side.other_user_id) AS is_clear
  FROM side
  JOIN matches ON matches.id = side.match_id
  JOIN profiles own_profile ON own_profile.user_id = side.user_id
  JOIN profiles other_profile ON other_profile.user_id = side.other_user_id
  ORDER BY side.matched_at DESC, side.match_id DESC`;

/** Returns the readable matches of `userId`, newest first, that follow the optional `sortKey`. */
export function findMatchRows(client, { userId, sortKey, limit }) {
  return client.queryRows(
    `WITH side AS (
       SELECT * FROM readable_match_sides
       WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (matched_at, match_id) < ($2, $3))
       ORDER BY matched_at DESC, match_id DESC
       LIMIT $4
     ) ${SELECT_MATCHES}`,
    [userId, sortKey?.time, sortKey?.id, limit],
  );
}

/** Returns every readable match of `userId`, without the columns that read its messages. */
export function findMatchStateRows(client, userId) {
  return client.queryRows(
    {
      name: 'findMatchStateRows',
      text: `WITH side AS (SELECT * FROM readable_match_sides WHERE user_id = $1)
             SELECT id, version, other_user_id, first_name, gender, photo_id, is_clear,
                    is_available, is_photo_access_granted, guardians, is_opened, shared_priorities
             FROM (${SELECT_MATCHES}) match`,
    },
    [userId],
  );
}

export function findMatchRow(client, { userId, otherUserId }) {
  return client.queryRow(
    {
      name: 'findMatchRow',
      text: `WITH side AS (
               SELECT * FROM readable_match_sides WHERE user_id = $1 AND other_user_id = $2
             ) ${SELECT_MATCHES}`,
    },
    [userId, otherUserId],
  );
}

/** Each side's photo grant starts from that member's photoAccessMode. */
export function insertMatch(transaction, { userId, otherUserId, createdAt }) {
  return transaction.queryRow(
    `INSERT INTO matches (user_a, user_b, user_a_grants_photos, user_b_grants_photos, created_at)
     SELECT user_a.id, user_b.id,
            user_a.photo_access_mode = 'on_match', user_b.photo_access_mode = 'on_match', $3
     FROM users user_a, users user_b
     WHERE user_a.id = least($1::uuid, $2::uuid) AND user_b.id = greatest($1::uuid, $2::uuid)
     RETURNING id`,
    [userId, otherUserId, createdAt],
  );
}

/** Returns `{otherUserId}` if `userId` is in the match, whatever its status. */
export function findMatchSide(client, { matchId, userId }) {
  return client.queryRow(
    'SELECT other_user_id FROM match_sides WHERE match_id = $1 AND user_id = $2',
    [matchId, userId],
  );
}

/** Returns `{matchId, otherUserId}` for each match of `userId` that has not ended. */
export function findOpenMatchSides(client, userId) {
  return client.queryRows(
    `SELECT match_id, other_user_id FROM match_sides
     WHERE user_id = $1 AND status = 'active'
     ORDER BY match_id`,
    [userId],
  );
}

/** Ends the active match of the two members and returns its `{id}`, or null without one. */
export function markMatchEnded(transaction, { userId, otherUserId, status, endedAt }) {
  return transaction.queryRow(
    `UPDATE matches
     SET status = $3, ended_at = $4
     WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)
       AND status = 'active'
     RETURNING id`,
    [userId, otherUserId, status, endedAt],
  );
}

/** Sets the side of `ownerId`, and returns `{otherUserId}`, or null if the match has ended. */
export function updatePhotoGrant(transaction, { matchId, ownerId, isGranted }) {
  return transaction.queryRow(
    `UPDATE matches
     SET user_a_grants_photos = CASE WHEN user_a = $2 THEN $3 ELSE user_a_grants_photos END,
         user_b_grants_photos = CASE WHEN user_b = $2 THEN $3 ELSE user_b_grants_photos END
     WHERE id = $1 AND $2 IN (user_a, user_b) AND status = 'active'
     RETURNING CASE WHEN user_a = $2 THEN user_b ELSE user_a END AS other_user_id`,
    [matchId, ownerId, isGranted],
  );
}

/** Sets the side of `userId`. Resolves to false if the match has ended or is not theirs. */
export async function markMatchOpened(client, { matchId, userId }) {
  const rowCount = await client.executeStatement(
    `UPDATE matches
     SET user_a_has_opened = user_a_has_opened OR user_a = $2,
         user_b_has_opened = user_b_has_opened OR user_b = $2
     WHERE id = $1 AND $2 IN (user_a, user_b) AND status = 'active'`,
    [matchId, userId],
  );
  return rowCount === 1;
}

/** Returns the open sides of the members suspended before `suspendedBefore`, or of one `userId`. */
export function findSuspendedMatchSides(client, { userId, suspendedBefore }) {
  return client.queryRows(
    `SELECT side.match_id, side.user_id, side.other_user_id
     FROM users
     JOIN match_sides side ON side.user_id = users.id AND side.status = 'active'
     WHERE users.suspended_at < $1 AND ($2::uuid IS NULL OR users.id = $2)
     ORDER BY side.match_id`,
    [suspendedBefore, userId],
  );
}

/** The deletion cascades to the match's messages and reactions. */
export async function deleteMatch(transaction, matchId) {
  await transaction.executeStatement('DELETE FROM matches WHERE id = $1', [matchId]);
}
