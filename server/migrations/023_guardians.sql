-- True once the account has accepted an invitation. The app then opens without onboarding.
ALTER TABLE users ADD is_guardian boolean NOT NULL DEFAULT false;

-- What a member has saved about their guardian, who needs no account.
CREATE TABLE guardians (
  member_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  relationship text NOT NULL,
  -- In the international format, with its spaces.
  phone_number text,
  is_added_to_new_matches boolean NOT NULL DEFAULT false
);

CREATE TABLE guardian_invitations (
  member_id uuid PRIMARY KEY REFERENCES guardians ON DELETE CASCADE,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- An accepted invitation. It gives the account guardian_id nothing until the member confirms it.
CREATE TABLE guardianships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL UNIQUE REFERENCES guardians ON DELETE CASCADE,
  guardian_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (guardian_id <> member_id),
  -- Unreviewed, so only the member receives it.
  first_name text NOT NULL,
  -- Identifies the repetition of a request whose response was lost.
  code_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  confirmed_at timestamptz
);

CREATE INDEX guardianships_guardian_id ON guardianships (guardian_id);

CREATE VIEW confirmed_guardians AS
SELECT id, member_id, guardian_id, relationship, is_added_to_new_matches
FROM guardianships
JOIN guardians USING (member_id)
WHERE confirmed_at IS NOT NULL;

-- One row for each addition of a guardian to a chat. An ended share stays as long as its chat, for
-- the guardian's reports and conflicts as a moderator.
CREATE TABLE chat_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  guardian_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- As the notice stated it. A later edit does not change what the other member was told.
  relationship text NOT NULL,
  -- The sequence of the guardian_added notice.
  first_sequence integer NOT NULL,
  -- Both are null until the guardian is removed.
  last_sequence integer,
  ended_at timestamptz,
  read_sequence integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX chat_shares_open ON chat_shares (match_id, member_id)
  WHERE last_sequence IS NULL;
CREATE INDEX chat_shares_match_id ON chat_shares (match_id);
CREATE INDEX chat_shares_member_id ON chat_shares (member_id);
CREATE INDEX chat_shares_guardian_id ON chat_shares (guardian_id);

-- The allow-list of the chats that a guardian may read.
CREATE VIEW active_chat_shares AS
SELECT share.*, side.other_user_id
FROM chat_shares share
JOIN active_match_sides side ON side.match_id = share.match_id AND side.user_id = share.member_id
JOIN users member ON member.id = share.member_id AND member.status = 'active'
WHERE share.last_sequence IS NULL;

-- Whether a guardian may read a member's profile, as the other member of a shared chat.
CREATE FUNCTION is_shown_to_guardian(guardian_user_id uuid, member_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
      SELECT FROM active_chat_shares
      WHERE guardian_id = guardian_user_id AND other_user_id = member_user_id
    )
    AND NOT (SELECT is_incognito FROM users WHERE id = member_user_id)
    AND NOT EXISTS (
      SELECT FROM hidden_pairs WHERE viewer_id = guardian_user_id AND user_id = member_user_id
    );
END
$$;

-- The statement that stores a message reads it from the row that it locks, so a chat without a
-- guardian needs no other lookup.
ALTER TABLE matches ADD has_guardian boolean NOT NULL DEFAULT false;

CREATE FUNCTION refresh_has_guardian() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE matches
  SET has_guardian = EXISTS (
    SELECT FROM chat_shares WHERE match_id = NEW.match_id AND last_sequence IS NULL
  )
  WHERE id = NEW.match_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER refresh_has_guardian AFTER INSERT OR UPDATE OF last_sequence ON chat_shares
FOR EACH ROW EXECUTE FUNCTION refresh_has_guardian();

-- The guardians who can read a chat, as its two members receive them.
CREATE FUNCTION get_chat_guardians(chat_match_id uuid) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(json_agg(json_build_object(
      'memberId', member_id, 'relationship', relationship, 'firstSequence', first_sequence
    ) ORDER BY first_sequence), '[]')
    FROM active_chat_shares
    WHERE match_id = chat_match_id
  );
END
$$;

ALTER TABLE messages
  -- The last message that the sender's phone had when this one was queued, if that is known.
  ADD last_seen_sequence integer,
  -- {relationship} in a notice, and {relationship, phoneNumber} in a contact card.
  ADD guardian jsonb;

-- The last_seen_sequence of a message from an app that sends none, or null if no guardian_added
-- notice is unread. As a VOLATILE function, it sees a notice that was committed while the calling
-- statement waited for the match's lock.
CREATE FUNCTION infer_last_seen_sequence(chat_match_id uuid, recipient_id uuid) RETURNS integer
LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN (
    SELECT max(sequence) - 1 FROM messages
    WHERE match_id = chat_match_id AND sender_id = recipient_id AND read_at IS NULL
      AND type = 'guardian_added'
  );
END
$$;

-- The allow-list of the messages of a share: those written, knowing of it, while it lasted.
CREATE FUNCTION is_message_shared(message messages, first_sequence integer, last_sequence integer)
RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT message.sequence >= first_sequence
    AND (last_sequence IS NULL OR message.sequence <= last_sequence)
    AND (message.last_seen_sequence IS NULL OR message.last_seen_sequence >= first_sequence)
$$;

-- A guardian's notification has a match_id too.
ALTER TABLE notifications DROP CONSTRAINT notifications_check;

ALTER TABLE reports
  DROP CONSTRAINT reports_source_check,
  ADD CHECK (source IN ('member', 'system', 'guardian_contact'));

-- Each number that a member has sent in a contact card, and the report that queued it.
CREATE TABLE guardian_numbers (
  member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phone_number text NOT NULL,
  report_id uuid NOT NULL UNIQUE REFERENCES reports ON DELETE CASCADE,
  PRIMARY KEY (member_id, phone_number)
);

-- No stored report changes priority, so the index reports_queue stays valid.
CREATE OR REPLACE FUNCTION get_report_priority(source text, reason text) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN reason = 'underage' THEN 0
    WHEN reason IN ('harassment', 'scam') THEN 1
    WHEN reason IN ('inappropriate', 'fake') THEN 2
    WHEN source = 'member' THEN 3
    WHEN source = 'system' THEN 4
    ELSE 5
  END
$$;
