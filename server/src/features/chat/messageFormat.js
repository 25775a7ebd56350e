import { findContactDetails } from '../screening/findContactDetails.js';

// A message as both members receive it. A removed message keeps its text only as evidence.
export const MESSAGE_COLUMNS = `
  message.id, message.match_id, message.sender_id, message.client_id, message.sequence,
  message.version, message.created_at, message.read_at, message.is_removed, message.labels,
  message.type, message.last_seen_sequence, cardinality(message.labels) > 0 AS flagged,
  CASE WHEN message.is_removed THEN '' ELSE message.body END AS body,
  CASE WHEN NOT message.is_removed THEN message.guardian END AS guardian,
  (
    SELECT coalesce(
      json_agg(json_build_object('userId', user_id, 'emoji', emoji) ORDER BY user_id), '[]'
    )
    FROM reactions
    WHERE message_id = message.id
  ) AS reactions,
  (
    SELECT json_build_object(
      'id', quoted.id, 'senderId', quoted.sender_id, 'sequence', quoted.sequence,
      'isRemoved', quoted.is_removed,
      'body', CASE WHEN quoted.is_removed THEN '' ELSE quoted.body END
    )
    FROM messages quoted
    WHERE quoted.id = message.reply_to_id
  ) AS reply_to`;

/** Runs a statement that selects MESSAGE_COLUMNS, and adds the numbers and links of flagged messages. */
export async function queryMessages(client, statement, values) {
  const rows = await client.queryRows(statement, values);
  return rows.map(row => ({
    ...row,
    contactDetails: row.flagged ? findContactDetails(row.body) : [],
  }));
}

/** Returns the first result of queryMessages, or null. */
export async function queryMessage(client, statement, values) {
  return (await queryMessages(client, statement, values))[0] ?? null;
}
