import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { findChangedMessages } from './queries.js';

function lockMessageMatches(transaction, messageIds) {
  return transaction.queryRows(
    `SELECT id, status, version, has_guardian, ARRAY[user_a, user_b] AS user_ids
     FROM matches
     WHERE id IN (SELECT match_id FROM messages WHERE id = ANY ($1))
     ORDER BY id
     FOR NO KEY UPDATE`,
    [messageIds],
  );
}

/** Each removed message of the locked `match`, and each reply to one, takes a new version. */
async function markMessagesRemoved(transaction, match, messageIds) {
  await transaction.executeStatement(
    `WITH changed_message AS (
       SELECT id, row_number() OVER (ORDER BY sequence) AS row_index
       FROM messages
       WHERE match_id = $1 AND (id = ANY ($3) OR reply_to_id = ANY ($3))
     ), updated_message AS (
       UPDATE messages
       SET is_removed = is_removed OR messages.id = ANY ($3),
           version = $2::integer + changed_message.row_index
       FROM changed_message
       WHERE messages.id = changed_message.id
     )
     UPDATE matches
     SET version = $2::integer + (SELECT count(*) FROM changed_message)
     WHERE id = $1`,
    [match.id, match.version, messageIds],
  );
}

async function emitChangedMessages(context, transaction, match) {
  const search = { matchId: match.id, afterVersion: match.version };
  for (const message of await findChangedMessages(transaction, search)) {
    transaction.runAfterCommit(() => {
      context.realtime.emitToUsers(match.userIds, SOCKET_EVENTS.messageUpdated, message);
    });
    if (match.hasGuardian) {
      const change = { messageId: message.id, isNew: false };
      await runFeatureHooks(context, transaction, 'onSharedMessageChanged', change);
    }
  }
}

/**
 * Replaces the messages and their quotations on both members' phones with a notice. It ignores the
 * id of a deleted message.
 */
export async function removeMessages(context, transaction, messageIds) {
  // The lock keeps a reply from being added during the removal.
  for (const match of await lockMessageMatches(transaction, messageIds)) {
    await markMessagesRemoved(transaction, match, messageIds);
    if (match.status === 'active') {
      await emitChangedMessages(context, transaction, match);
    }
  }
}
