import { MESSAGE_COLUMNS, queryMessages } from '../chat/messageFormat.js';

// The messages of the row `share` of active_chat_shares.
const FROM_SHARED_MESSAGES = `
  FROM messages message
  WHERE message.match_id = share.match_id
    AND is_message_shared(message, share.first_sequence, share.last_sequence)`;

// Its parameters are the guardian's id, local date and locale.
const SELECT_SHARED_CHATS = `
  SELECT share.id AS share_id, share.match_id, share.read_sequence, share.created_at AS added_at,
    share.first_sequence - 1 AS earlier_message_count,
    share.member_id, member.first_name AS member_first_name,
    share.other_user_id, other_member.first_name AS other_first_name,
    CASE WHEN get_access_level($1, share.other_user_id) IS NOT NULL THEN json_build_object(
      'age', compute_age(other_member.birth_date, $2),
      'profession', other_member.profession,
      'city', translate_city_name(other_member.city, other_member.country_code, $3),
      'photoId', (
        SELECT id FROM photos
        WHERE user_id = share.other_user_id AND moderation = 'approved'
        ORDER BY position
        LIMIT 1
      )
    ) END AS other_profile,
    (
      SELECT count(*) ${FROM_SHARED_MESSAGES}
        AND sequence > share.read_sequence AND type IN ('text', 'guardian_contact')
        AND NOT is_removed
    ) AS unread_count,
    (SELECT created_at ${FROM_SHARED_MESSAGES} ORDER BY sequence DESC LIMIT 1) AS last_message_at
  FROM active_chat_shares share
  JOIN profiles member ON member.user_id = share.member_id
  JOIN profiles other_member ON other_member.user_id = share.other_user_id
  WHERE share.guardian_id = $1`;

export function findSharedChats(client, { guardianId, today, locale }) {
  return client.queryRows(
    {
      name: 'findSharedChats',
      text: `${SELECT_SHARED_CHATS} ORDER BY last_message_at DESC, share.id`,
    },
    [guardianId, today, locale],
  );
}

/** A guardian of both members has two shares, of which the earlier includes the other. */
export function findSharedChat(client, { guardianId, today, locale, matchId }) {
  return client.queryRow(
    {
      name: 'findSharedChat',
      text: `${SELECT_SHARED_CHATS} AND share.match_id = $4 ORDER BY share.first_sequence LIMIT 1`,
    },
    [guardianId, today, locale, matchId],
  );
}

/** Newest first. It checks the share again, so a concurrent removal gives no later message. */
export function findSharedMessages(client, { shareId, beforeSequence, limit }) {
  return queryMessages(
    client,
    `SELECT page.*
     FROM active_chat_shares share
     CROSS JOIN LATERAL (
       SELECT ${MESSAGE_COLUMNS},
         (
           SELECT is_message_shared(quoted, share.first_sequence, share.last_sequence)
           FROM messages quoted
           WHERE quoted.id = message.reply_to_id
         ) AS is_quotation_shared
       ${FROM_SHARED_MESSAGES} AND ($2::bigint IS NULL OR message.sequence < $2)
       ORDER BY message.sequence DESC
       LIMIT $3
     ) page
     WHERE share.id = $1
     ORDER BY page.sequence DESC`,
    [shareId, beforeSequence, limit],
  );
}

/** Resolves to `{hasLaterMessage}` if the guardian's position in the chat advanced, or to null. */
export function updateReadSequence(client, { guardianId, matchId, upToSequence }) {
  return client.queryRow(
    `UPDATE chat_shares share
     SET read_sequence = least($3::bigint, (SELECT last_sequence FROM matches WHERE id = $2))
     WHERE guardian_id = $1 AND match_id = $2 AND share.last_sequence IS NULL
       AND read_sequence < $3::bigint
     RETURNING EXISTS (SELECT ${FROM_SHARED_MESSAGES} AND sequence > $3) AS has_later_message`,
    [guardianId, matchId, upToSequence],
  );
}
