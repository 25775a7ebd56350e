import { findContactDetails } from '../screening/findContactDetails.js';

// A removed message keeps its text only as evidence.
const CONTENT_COLUMNS = `
  message.id, message.match_id, message.sender_id, message.client_id, message.sequence,
  message.version, message.created_at, message.read_at, message.is_removed, message.labels,
  message.type, message.last_seen_sequence, cardinality(message.labels) > 0 AS flagged,
  CASE WHEN message.is_removed THEN '' ELSE message.body END AS body,
  CASE WHEN NOT message.is_removed THEN message.guardian END AS guardian,
  get_quoted_message(message.reply_to_id) AS reply_to`;

// A message as both members receive it.
export const MESSAGE_COLUMNS = `${CONTENT_COLUMNS},
  (
    SELECT coalesce(
      json_agg(json_build_object('userId', user_id, 'emoji', emoji) ORDER BY user_id), '[]'
    )
    FROM reactions
    WHERE message_id = message.id
  ) AS reactions`;

// MESSAGE_COLUMNS for the statement that inserts the message, which has no reaction yet.
export const NEW_MESSAGE_COLUMNS = `${CONTENT_COLUMNS}, '[]'::json AS reactions`;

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
