export async function hasOpenShare(client, { matchId, memberId }) {
  const share = await client.queryRow(
    'SELECT FROM chat_shares WHERE match_id = $1 AND member_id = $2 AND last_sequence IS NULL',
    [matchId, memberId],
  );
  return share !== null;
}

/** Gives `guardianId` the chat from its guardian_added `notice` on. */
export async function insertShare(transaction, guardianId, notice) {
  const { matchId, senderId, guardian, sequence, createdAt } = notice;
  await transaction.executeStatement(
    `INSERT INTO chat_shares
       (match_id, member_id, guardian_id, relationship, first_sequence, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [matchId, senderId, guardianId, guardian.relationship, sequence, createdAt],
  );
}

/** Locks each match, active or not, in which `memberId` has an open share. */
export function lockSharedMatches(transaction, memberId) {
  return transaction.queryRows(
    `SELECT id FROM matches
     WHERE id IN (
       SELECT match_id FROM chat_shares share WHERE member_id = $1 AND share.last_sequence IS NULL
     )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [memberId],
  );
}

export function lockActiveMatches(transaction, userId) {
  return transaction.queryRows(
    `SELECT id FROM matches
     WHERE id IN (SELECT match_id FROM match_sides WHERE user_id = $1) AND status = 'active'
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Ends the member's open share of a locked match, and resolves to it, or to null without one. */
export function markShareEnded(transaction, { matchId, memberId, endedAt }) {
  return transaction.queryRow(
    `UPDATE chat_shares
     SET last_sequence = (SELECT matches.last_sequence FROM matches WHERE matches.id = $1),
         ended_at = $3
     WHERE match_id = $1 AND member_id = $2 AND last_sequence IS NULL
     RETURNING match_id, member_id, guardian_id, relationship,
       EXISTS (SELECT FROM readable_match_sides WHERE match_id = $1 AND other_user_id = $2)
         AS is_readable_by_other_member`,
    [matchId, memberId, endedAt],
  );
}

/** Resolves to `{matchId, memberId, guardianId}` for each open share of `matchIds`. */
export function findOpenShares(client, matchIds) {
  return client.queryRows(
    `SELECT match_id, member_id, guardian_id FROM chat_shares
     WHERE match_id = ANY ($1) AND last_sequence IS NULL`,
    [matchIds],
  );
}

/** Resolves to `{matchId, guardianId, notifiesMessages}` for each guardian who can read a message. */
export function findMessageReaders(client, messageId) {
  return client.queryRows(
    {
      name: 'findMessageReaders',
      text: `SELECT DISTINCT share.match_id, share.guardian_id, users.notifies_messages
             FROM messages message
             JOIN active_chat_shares share ON share.match_id = message.match_id
             JOIN users ON users.id = share.guardian_id
             WHERE message.id = $1
               AND is_message_shared(message, share.first_sequence, share.last_sequence)`,
    },
    [messageId],
  );
}

/** Whether `guardianId` could read the message `messageId` of `senderId` later than `afterTime`. */
export async function wasMessageShared(client, { guardianId, messageId, senderId, afterTime }) {
  const share = await client.queryRow(
    `SELECT
     FROM messages message
     JOIN chat_shares share ON share.match_id = message.match_id AND share.guardian_id = $1
     JOIN matches ON matches.id = message.match_id
     WHERE message.id = $2 AND message.sender_id = $3
       AND is_message_shared(message, share.first_sequence, share.last_sequence)
       AND least(share.ended_at, matches.ended_at, 'infinity') > $4`,
    [guardianId, messageId, senderId, afterTime],
  );
  return share !== null;
}

export async function deleteChatNotification(client, { matchId, guardianId }) {
  await client.executeStatement('DELETE FROM notifications WHERE match_id = $1 AND user_id = $2', [
    matchId,
    guardianId,
  ]);
}
