ALTER TABLE messages
  -- Every type has a readable body, which an app shows if it does not know the type.
  ADD COLUMN type text NOT NULL DEFAULT 'text'
    CHECK (type IN ('text', 'guardian_contact', 'guardian_added', 'guardian_removed')),
  ADD COLUMN reply_to_id uuid REFERENCES messages ON DELETE SET NULL;

CREATE INDEX messages_reply_to_id ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

-- A message as a reply quotes it. Unlike a subquery, a STRICT function costs nothing for a null id.
CREATE FUNCTION get_quoted_message(message_id uuid) RETURNS json
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN (
    SELECT json_build_object(
      'id', id, 'senderId', sender_id, 'sequence', sequence, 'isRemoved', is_removed,
      'body', CASE WHEN is_removed THEN '' ELSE body END
    )
    FROM messages
    WHERE id = message_id
  );
END
$$;

CREATE VIEW unread_messages AS
SELECT match_id, sender_id, sequence FROM messages WHERE read_at IS NULL AND NOT is_removed;

-- With the sequence, the first unread message of a chat is one index lookup.
DROP INDEX messages_unread;
CREATE INDEX messages_unread ON messages (match_id, sender_id, sequence) WHERE read_at IS NULL;

CREATE OR REPLACE FUNCTION count_unread_messages(chat_match_id uuid, sender_user_id uuid)
RETURNS bigint LANGUAGE sql STABLE AS $$
  SELECT count(*) FROM unread_messages WHERE match_id = chat_match_id AND sender_id = sender_user_id
$$;

-- The fixed text that a member chose to leave when unmatching.
CREATE TABLE unmatch_messages (
  match_id uuid PRIMARY KEY REFERENCES matches ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  unmatch_message_id text NOT NULL,
  -- False once it is seen or dropped. The row stays, so the sender's export reveals neither.
  is_pending boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);

CREATE INDEX unmatch_messages_sender_id ON unmatch_messages (sender_id);
CREATE INDEX unmatch_messages_recipient_id ON unmatch_messages (recipient_id, is_pending, created_at);

-- Whether each member has opened the chat on any phone. An existing match counts as opened, unless
-- its notification is still unseen.
ALTER TABLE matches
  ADD user_a_has_opened boolean NOT NULL DEFAULT true,
  ADD user_b_has_opened boolean NOT NULL DEFAULT true;

ALTER TABLE matches
  ALTER user_a_has_opened SET DEFAULT false,
  ALTER user_b_has_opened SET DEFAULT false;

UPDATE matches
SET user_a_has_opened = user_a <> ALL (unseen.user_ids),
    user_b_has_opened = user_b <> ALL (unseen.user_ids)
FROM (SELECT match_id, array_agg(user_id) AS user_ids FROM notifications GROUP BY match_id) unseen
WHERE unseen.match_id = matches.id;

CREATE FUNCTION is_match_opened(match matches, member_user_id uuid) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT (match.user_a = member_user_id AND match.user_a_has_opened)
      OR (match.user_b = member_user_id AND match.user_b_has_opened)
$$;
