import {
  MESSAGE_COLUMNS,
  NEW_MESSAGE_COLUMNS,
  queryMessage,
  queryMessages,
} from './messageFormat.js';

/** Returns `{otherUserId, version, unreadCount}`, or null unless `userId` can read the chat. */
export function findChat(client, { matchId, userId }) {
  return client.queryRow(
    {
      name: 'findChat',
      text: `SELECT side.other_user_id, matches.version,
               count_unread_messages(side.match_id, side.other_user_id) AS unread_count
             FROM readable_match_sides side
             JOIN matches ON matches.id = side.match_id
             WHERE side.match_id = $1 AND side.user_id = $2`,
    },
    [matchId, userId],
  );
}

/** Locks the match and returns `{otherUserId, isAvailable, version}`, or null where findChat would. */
export function lockChat(transaction, { matchId, userId }) {
  // The status is tested on the locked row too, since the match can end during the wait.
  return transaction.queryRow(
    {
      name: 'lockChat',
      text: `SELECT side.other_user_id, side.is_available, matches.version
             FROM readable_match_sides side
             JOIN matches ON matches.id = side.match_id AND matches.status = 'active'
             WHERE side.match_id = $1 AND side.user_id = $2
             FOR NO KEY UPDATE OF matches`,
    },
    [matchId, userId],
  );
}

/**
 * Checks membership, takes the next sequence and version, and inserts the message in one statement.
 * Returns the message with `recipient` and `hasGuardian`, or null if the sender is not in the active
 * match or has already used `clientId` there. A guardian can be removed from an unavailable chat.
 */
export function insertMessage(client, values) {
  const { matchId, senderId, clientId, body, labels, createdAt, type, replyToId } = values;
  const { lastSeenSequence, guardian } = values;
  return queryMessage(client, {
    name: 'insertMessage',
    text: `
      WITH chat AS (
        UPDATE matches
        SET version = version + 1, last_sequence = last_sequence + 1
        FROM readable_match_sides side
        WHERE matches.id = $1 AND matches.status = 'active'
          AND side.match_id = $1 AND side.user_id = $2
          AND (side.is_available OR $7 = 'guardian_removed')
          AND NOT EXISTS (
            SELECT FROM messages WHERE sender_id = $2 AND match_id = $1 AND client_id = $3
          )
        RETURNING matches.version, matches.last_sequence, matches.has_guardian, side.other_user_id
      ), message AS (
        INSERT INTO messages
          (match_id, sender_id, client_id, sequence, version, body, labels, created_at, type,
           reply_to_id, last_seen_sequence, guardian)
        SELECT $1, $2, $3, last_sequence, version, $4, $5, $6, $7, $8,
          coalesce($9, CASE
            WHEN has_guardian AND $7 = 'text' THEN infer_last_seen_sequence($1, other_user_id)
          END),
          $10
        FROM chat
        RETURNING *
      )
      SELECT ${NEW_MESSAGE_COLUMNS}, recipient, chat.has_guardian
      FROM message, chat, get_recipient(chat.other_user_id, $6)`,
    values: [
      matchId,
      senderId,
      clientId,
      body,
      labels,
      createdAt,
      type,
      replyToId,
      lastSeenSequence,
      guardian,
    ],
  });
}

/** Returns the message that `senderId` sent as `clientId` to an active match, with `recipient`. */
export function findSentMessage(client, { matchId, senderId, clientId }) {
  return queryMessage(
    client,
    `SELECT ${MESSAGE_COLUMNS}, recipient
     FROM messages message
     JOIN active_match_sides side ON side.match_id = $1 AND side.user_id = $2
     CROSS JOIN get_recipient(side.other_user_id, message.created_at)
     WHERE message.match_id = $1 AND message.sender_id = $2 AND message.client_id = $3`,
    [matchId, senderId, clientId],
  );
}

/** Whether `senderId` has sent `clientId` to the match, whatever its status. */
export async function hasSentMessage(client, { matchId, senderId, clientId }) {
  const message = await client.queryRow(
    'SELECT id FROM messages WHERE match_id = $1 AND sender_id = $2 AND client_id = $3',
    [matchId, senderId, clientId],
  );
  return message !== null;
}

export function findMessage(client, messageId) {
  return queryMessage(client, `SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE id = $1`, [
    messageId,
  ]);
}

/** Returns the last message of each of `matches` that has one. */
export function findLastMessages(client, matches) {
  return queryMessages(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM unnest($1::uuid[], $2::integer[]) AS last_message (match_id, sequence)
     JOIN messages message USING (match_id, sequence)`,
    [matches.map(match => match.id), matches.map(match => match.lastSequence)],
  );
}

/** Returns the newest messages first. Without `beforeSequence` it starts at the last message. */
export function findMessagesBefore(client, { matchId, beforeSequence, limit }) {
  return queryMessages(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages message
     WHERE match_id = $1 AND ($2::integer IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3`,
    [matchId, beforeSequence, limit],
  );
}

export function findChangedMessages(client, { matchId, afterVersion, limit }) {
  return queryMessages(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages message
     WHERE match_id = $1 AND version > $2
     ORDER BY version
     LIMIT $3`,
    [matchId, afterVersion, limit],
  );
}

/**
 * Marks the unread messages of `senderId` as read through `upToSequence`. Each takes one of the
 * match's versions after `previousVersion`.
 */
export async function updateReadMessages(transaction, parameters) {
  const { matchId, senderId, upToSequence, previousVersion, readAt } = parameters;
  await transaction.executeStatement(
    `WITH unread_message AS (
       SELECT id, row_number() OVER (ORDER BY sequence) AS row_index
       FROM messages
       WHERE match_id = $1 AND sender_id = $2 AND read_at IS NULL AND sequence <= $3
     ), read_message AS (
       UPDATE messages
       SET read_at = $5, version = $4::integer + unread_message.row_index
       FROM unread_message
       WHERE messages.id = unread_message.id
     )
     UPDATE matches
     SET version = $4::integer + (SELECT count(*) FROM unread_message)
     WHERE id = $1`,
    [matchId, senderId, upToSequence, previousVersion, readAt],
  );
}

/** Locks the message's match, gives it its next version, and returns `{hasGuardian}`. */
export function incrementMessageVersion(transaction, messageId) {
  return transaction.queryRow(
    `WITH chat AS (
       UPDATE matches
       SET version = version + 1
       WHERE id = (SELECT match_id FROM messages WHERE id = $1)
       RETURNING version, has_guardian
     )
     UPDATE messages SET version = chat.version FROM chat WHERE id = $1
     RETURNING chat.has_guardian`,
    [messageId],
  );
}

export async function upsertReaction(transaction, { messageId, userId, emoji }) {
  await transaction.executeStatement(
    `INSERT INTO reactions (message_id, user_id, emoji) VALUES ($1, $2, $3)
     ON CONFLICT (message_id, user_id) DO UPDATE SET emoji = excluded.emoji`,
    [messageId, userId, emoji],
  );
}

export async function deleteReaction(transaction, { messageId, userId }) {
  await transaction.executeStatement(
    'DELETE FROM reactions WHERE message_id = $1 AND user_id = $2',
    [messageId, userId],
  );
}
