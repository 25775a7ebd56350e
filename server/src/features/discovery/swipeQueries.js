/** Resolves to `{action, isHeld, wasNotified, wasMatched}`, or null without a swipe. */
export function findSwipe(client, { fromUser, toUser }) {
  return client.queryRow(
    {
      name: 'findSwipe',
      text: `SELECT action, is_held, was_notified, was_matched
             FROM swipes
             WHERE from_user = $1 AND to_user = $2`,
    },
    [fromUser, toUser],
  );
}

/** A changed swipe takes the time of the change. */
export async function upsertSwipe(client, { fromUser, toUser, action, now }) {
  await client.executeStatement(
    `INSERT INTO swipes (from_user, to_user, action, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (from_user, to_user) DO UPDATE SET action = $3, created_at = $4, is_held = false`,
    [fromUser, toUser, action, now],
  );
}

export async function setLikeHeld(client, { fromUser, toUser }, isHeld) {
  await client.executeStatement(
    'UPDATE swipes SET is_held = $3 WHERE from_user = $1 AND to_user = $2',
    [fromUser, toUser, isHeld],
  );
}

/** Resolves to false if the swipe was already marked. */
export async function markLikeNotified(client, { fromUser, toUser }) {
  const rowCount = await client.executeStatement(
    'UPDATE swipes SET was_notified = true WHERE from_user = $1 AND to_user = $2 AND NOT was_notified',
    [fromUser, toUser],
  );
  return rowCount === 1;
}

export async function markPairMatched(client, { fromUser, toUser }) {
  await client.executeStatement(
    `UPDATE swipes
     SET was_matched = true, is_held = false
     WHERE (from_user, to_user) IN (($1, $2), ($2, $1))`,
    [fromUser, toUser],
  );
}

/**
 * Resolves to the held likes between two members who are listed to each other. If `userId` is not
 * null, only to those that this member sent or received.
 */
export function findReleasableLikes(client, userId) {
  return client.queryRows(
    `SELECT from_user, to_user
     FROM swipes
     WHERE is_held
       AND ($1::uuid IS NULL OR $1 IN (from_user, to_user))
       AND EXISTS (SELECT FROM get_listed_profiles(to_user) WHERE user_id = from_user)
       AND EXISTS (SELECT FROM get_listed_profiles(from_user) WHERE user_id = to_user)`,
    [userId],
  );
}

/** Resolves to the viewer's passes, or else unmatched likes, newest first. `after` may be null. */
export function findOwnSwipes(client, { viewerId, isPass, after, limit }) {
  return client.queryRows(
    `SELECT created_at AS time, to_user AS id
     FROM swipes
     WHERE from_user = $1 AND (action = 'pass') = (SELECT $2::boolean) AND NOT was_matched
       AND ($3::timestamptz IS NULL OR (created_at, to_user) < ($3, $4))
       -- OFFSET 0 keeps this one key lookup for each swipe, so the scan stops at the page's end.
       AND EXISTS (SELECT FROM get_listed_profiles($1) WHERE user_id = to_user OFFSET 0)
     ORDER BY created_at DESC, to_user DESC
     LIMIT $5`,
    [viewerId, isPass, after?.time, after?.id, limit],
  );
}
