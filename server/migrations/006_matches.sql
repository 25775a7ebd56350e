CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'unmatched', 'blocked')),
  -- Incremented by every message, read and reaction. The row lock orders those changes.
  version integer NOT NULL DEFAULT 0,
  last_sequence integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  UNIQUE (user_a, user_b),
  CHECK (user_a < user_b)
);

CREATE INDEX matches_user_b ON matches (user_b);

-- Each match, once from each side.
CREATE VIEW match_sides AS
SELECT id AS match_id, user_a AS user_id, user_b AS other_user_id, status FROM matches
UNION ALL
SELECT id, user_b, user_a, status FROM matches;

-- A match with a suspended member is hidden, not ended, so that reinstatement restores it.
CREATE VIEW active_match_sides AS
SELECT side.match_id, side.user_id, side.other_user_id
FROM match_sides side
JOIN users other_user ON other_user.id = side.other_user_id
WHERE side.status = 'active' AND other_user.status = 'active';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  sequence integer NOT NULL,
  -- The match's version at the last change to this message or its reactions.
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

CREATE TABLE reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);

CREATE INDEX reactions_user_id ON reactions (user_id);
