// The next ones are listed once these are seen.
const MAX_LISTED_COUNT = 20;

export async function insertUnmatchMessage(transaction, values) {
  const { matchId, senderId, recipientId, unmatchMessageId, createdAt } = values;
  await transaction.executeStatement(
    `INSERT INTO unmatch_messages (match_id, sender_id, recipient_id, unmatch_message_id, created_at)
     SELECT $1, $2, id, $4, $5 FROM users WHERE id = $3 AND status = 'active'`,
    [matchId, senderId, recipientId, unmatchMessageId, createdAt],
  );
}

export function findPendingUnmatchMessages(client, recipientId) {
  return client.queryRows(
    `SELECT message.match_id, message.unmatch_message_id, sender.first_name
     FROM unmatch_messages message
     JOIN profiles sender ON sender.user_id = message.sender_id
     WHERE message.recipient_id = $1 AND message.is_pending
     ORDER BY message.created_at DESC
     LIMIT $2`,
    [recipientId, MAX_LISTED_COUNT],
  );
}

export async function markUnmatchMessageSeen(client, { matchId, recipientId }) {
  await client.executeStatement(
    'UPDATE unmatch_messages SET is_pending = false WHERE match_id = $1 AND recipient_id = $2',
    [matchId, recipientId],
  );
}

/** Drops the messages from or to `userId`: all of them, or only those with `otherUserId`. */
export async function dropUnmatchMessages(transaction, { userId, otherUserId }) {
  await transaction.executeStatement(
    `UPDATE unmatch_messages
     SET is_pending = false
     WHERE is_pending AND $1 IN (sender_id, recipient_id)
       AND ($2::uuid IS NULL OR $2 IN (sender_id, recipient_id))`,
    [userId, otherUserId],
  );
}
