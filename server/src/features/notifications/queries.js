export async function insertNotification(client, recipientId, notification, now) {
  const { id, type, matchId, reason } = notification;
  await client.executeStatement(
    `INSERT INTO notifications (id, user_id, type, match_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, recipientId, type, matchId, reason, now],
  );
}

/**
 * Stores a like notification, and resolves to whether it did. It does not if the switch is off, or
 * if one is unseen and Liked you still holds an earlier like.
 */
export async function insertLikeNotification(client, recipientId, notificationId, now) {
  const row = await client.queryRow(
    {
      name: 'insertLikeNotification',
      text: `INSERT INTO notifications (id, user_id, type, created_at)
             SELECT $2, id, 'like', $3 FROM users WHERE id = $1 AND notifies_likes
             ON CONFLICT (user_id) WHERE type = 'like' DO UPDATE
             SET id = excluded.id, created_at = excluded.created_at
             WHERE NOT EXISTS (SELECT FROM get_incoming_likes($1) OFFSET 1)
             RETURNING id`,
    },
    [recipientId, notificationId, now],
  );
  return row !== null;
}

/**
 * Newest first. It omits a like while Liked you is empty, and a match that has ended or whose other
 * member is suspended. The last unread message of each chat is a notification with its id.
 */
export function findUnseenNotifications(client, recipientId, maxCount) {
  return client.queryRows(
    {
      name: 'findUnseenNotifications',
      text: `
        WITH last_unread_message AS (
          SELECT message.*
          FROM match_sides side
          CROSS JOIN LATERAL (
            SELECT id, match_id, created_at, is_notification_seen
            FROM messages
            WHERE match_id = side.match_id AND sender_id = side.other_user_id AND read_at IS NULL
            ORDER BY sequence DESC
            LIMIT 1
          ) message
          WHERE side.user_id = $1 AND side.status = 'active'
          ORDER BY created_at DESC, id DESC
          -- Each OFFSET 0 keeps the lookup in active_match_sides after the sort, up to the limit.
          OFFSET 0
        ), unseen AS (
          SELECT notification.id, notification.type, notification.match_id,
            side.other_user_id AS user_id, notification.reason, notification.created_at
          FROM notifications notification
          LEFT JOIN active_match_sides side
            ON side.match_id = notification.match_id AND side.user_id = $1
          WHERE notification.user_id = $1
            AND (notification.type <> 'match' OR side.match_id IS NOT NULL)
            AND (notification.type <> 'like' OR EXISTS (SELECT FROM get_incoming_likes($1)))
          UNION ALL
          (SELECT id, 'message', match_id, NULL::uuid, NULL, created_at
           FROM last_unread_message message
           WHERE NOT is_notification_seen AND (SELECT notifies_messages FROM users WHERE id = $1)
             AND $1 IN (
               SELECT user_id FROM active_match_sides WHERE match_id = message.match_id OFFSET 0
             )
           ORDER BY created_at DESC, id DESC
           LIMIT $2)
        )
        SELECT id, type, match_id, user_id, reason
        FROM unseen
        ORDER BY created_at DESC, id DESC
        LIMIT $2`,
    },
    [recipientId, maxCount],
  );
}

export async function markNotificationSeen(client, recipientId, notificationId) {
  await client.executeStatement(
    `WITH deleted_notification AS (DELETE FROM notifications WHERE id = $1 AND user_id = $2)
     UPDATE messages
     SET is_notification_seen = true
     FROM match_sides side
     WHERE messages.id = $1 AND side.match_id = messages.match_id
       AND side.user_id = $2 AND side.other_user_id = messages.sender_id`,
    [notificationId, recipientId],
  );
}

/** Deletes the member's unseen rejections of `type`, except those with one of `keptReasons`. */
export async function deleteRejectionNotifications(client, { userId, type, keptReasons = [] }) {
  await client.executeStatement(
    'DELETE FROM notifications WHERE user_id = $1 AND type = $2 AND reason <> ALL ($3)',
    [userId, type, keptReasons],
  );
}

export async function deleteMatchNotifications(client, matchId) {
  await client.executeStatement('DELETE FROM notifications WHERE match_id = $1', [matchId]);
}

/** Resolves to the language, switches and push tokens of a member. */
export async function findRecipient(client, recipientId, now) {
  const row = await client.queryRow(
    { name: 'findRecipient', text: 'SELECT recipient FROM get_recipient($1, $2)' },
    [recipientId, now],
  );
  return row.recipient;
}

/** Assigns `token` to the session `sessionId`, and clears it from any other session. */
export async function assignPushToken(transaction, sessionId, token) {
  // Without the lock, two sessions that register one token at once would violate its unique index.
  await transaction.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    token,
  ]);
  await transaction.executeStatement(
    'UPDATE sessions SET push_token = NULL WHERE push_token = $2 AND id <> $1',
    [sessionId, token],
  );
  await transaction.executeStatement('UPDATE sessions SET push_token = $2 WHERE id = $1', [
    sessionId,
    token,
  ]);
}
