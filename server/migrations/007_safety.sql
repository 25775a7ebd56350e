CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX blocks_blocked_id ON blocks (blocked_id, blocker_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a system report, and after the reporter is purged.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  context text NOT NULL CHECK (context IN ('profile', 'photo', 'message')),
  ref_id uuid,
  reason text NOT NULL,
  note text,
  snapshot jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL
);

CREATE INDEX reports_reporter_id ON reports (reporter_id, target_user_id);
CREATE INDEX reports_target_user_id ON reports (target_user_id, reporter_id);

-- A block or a member's report hides the two members from each other.
CREATE VIEW hidden_pairs AS
SELECT blocker_id AS viewer_id, blocked_id AS user_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks
UNION ALL
SELECT reporter_id, target_user_id FROM reports
UNION ALL
SELECT target_user_id, reporter_id FROM reports;
