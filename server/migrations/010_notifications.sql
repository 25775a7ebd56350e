-- The notifications that no phone of the member has shown yet. A row is deleted once it is seen.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  match_id uuid REFERENCES matches ON DELETE CASCADE,
  reason text,
  created_at timestamptz NOT NULL,
  CHECK ((type = 'match') = (match_id IS NOT NULL))
);

CREATE INDEX notifications_user_id ON notifications (user_id, created_at);
CREATE INDEX notifications_match_id ON notifications (match_id);

-- What a notification needs to know about its recipient. The statement that stores a message reads
-- it too, which saves a query and a NOTIFY for each message.
CREATE FUNCTION get_recipient(recipient_id uuid, sent_at timestamptz) RETURNS TABLE (recipient json)
LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'id', id,
    'locale', locale,
    'notifiesMatches', notifies_matches,
    'notifiesMessages', notifies_messages,
    'pushTokens', ARRAY(
      SELECT push_token FROM sessions
      WHERE user_id = users.id AND push_token IS NOT NULL AND expires_at > sent_at
    )
  )
  FROM users
  WHERE id = recipient_id
$$;
