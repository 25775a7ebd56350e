CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'unmatched', 'blocked')),
  -- Incremented by every message, read and reaction. The row lock orders those changes.
  version integer NOT NULL DEFAULT 0,
  last_sequence integer NOT NULL DEFAULT 0,
  -- Milliseconds, the precision of the cursor of GET /matches.
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz,
  UNIQUE (user_a, user_b),
  CHECK (user_a < user_b)
);

CREATE INDEX matches_user_a ON matches (user_a, status, created_at, id);
CREATE INDEX matches_user_b ON matches (user_b, status, created_at, id);
CREATE INDEX matches_ended_at ON matches (ended_at) WHERE ended_at IS NOT NULL;

-- Each match, once from each side.
CREATE VIEW match_sides AS
SELECT id AS match_id, user_a AS user_id, user_b AS other_user_id, status,
       created_at AS matched_at, ended_at
FROM matches
UNION ALL
SELECT id, user_b, user_a, status, created_at, ended_at FROM matches;

-- A match with a suspended member is hidden, not ended, so that reinstatement restores it.
CREATE VIEW active_match_sides AS
SELECT side.match_id, side.user_id, side.other_user_id, side.matched_at
FROM match_sides side
JOIN users other_user ON other_user.id = side.other_user_id
WHERE side.status = 'active' AND other_user.status = 'active';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  sequence integer NOT NULL,
  -- The match's version at the last change to this message or its reactions. No two messages of
  -- a match share one, so it can page a synchronisation.
  version integer NOT NULL,
  body text NOT NULL CHECK (char_length(body) <= 1000),
  -- Screening labels. A message with any label is flagged.
  labels text[] NOT NULL DEFAULT '{}',
  is_removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (match_id, sequence),
  UNIQUE (sender_id, match_id, client_id)
);

CREATE INDEX messages_version ON messages (match_id, version);
CREATE INDEX messages_unread ON messages (match_id, sender_id) WHERE read_at IS NULL;

CREATE FUNCTION count_unread_messages(chat_match_id uuid, sender_user_id uuid) RETURNS bigint
LANGUAGE sql STABLE AS $$
  SELECT count(*)
  FROM messages
  WHERE match_id = chat_match_id AND sender_id = sender_user_id AND read_at IS NULL
$$;

CREATE TABLE reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);

CREATE INDEX reactions_user_id ON reactions (user_id);
