export async function insertNotification(client, recipientId, notification, now) {
  const { id, type, matchId, reason } = notification;
  await client.executeStatement(
    `INSERT INTO notifications (id, user_id, type, match_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, recipientId, type, matchId, reason, now],
  );
}

/** Oldest first. A match that has ended, or whose other member is suspended, is left out. */
export function findUnseenNotifications(client, recipientId, maxCount) {
  return client.queryRows(
    {
      name: 'findUnseenNotifications',
      text: `SELECT notification.id, notification.type, notification.match_id,
                    side.other_user_id AS user_id, notification.reason
             FROM notifications notification
             LEFT JOIN active_match_sides side
               ON side.match_id = notification.match_id AND side.user_id = $1
             WHERE notification.user_id = $1
               AND (notification.match_id IS NULL OR side.match_id IS NOT NULL)
             ORDER BY notification.created_at, notification.id
             LIMIT $2`,
    },
    [recipientId, maxCount],
  );
}

export async function deleteNotification(client, recipientId, notificationId) {
  await client.executeStatement('DELETE FROM notifications WHERE id = $1 AND user_id = $2', [
    notificationId,
    recipientId,
  ]);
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
