CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX blocks_blocked_id ON blocks (blocked_id, blocker_id);
CREATE INDEX blocks_created_at ON blocks (blocker_id, created_at, blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL DEFAULT 'member' CHECK (source IN ('member', 'system')),
  -- Null for a system report, and after the reporter is purged.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  match_id uuid REFERENCES matches ON DELETE SET NULL,
  context text NOT NULL CHECK (context IN ('profile', 'photo', 'message')),
  ref_id uuid,
  reason text NOT NULL,
  note text,
  -- The screening labels of the reported message.
  labels text[] NOT NULL DEFAULT '{}',
  -- Holds the target's content only. The other member's messages are read through match_id, so
  -- they are deleted with the chat.
  snapshot jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL
);

CREATE INDEX reports_reporter_id ON reports (reporter_id, target_user_id);
CREATE INDEX reports_target_user_id ON reports (target_user_id, reporter_id);
CREATE INDEX reports_match_id ON reports (match_id);

-- A report outlives its reporter, but the note is the reporter's own text.
CREATE FUNCTION clear_report_note() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.note := NULL;
  RETURN NEW;
END;
$$;

CREATE TRIGGER reports_reporter_purged
BEFORE UPDATE OF reporter_id ON reports
FOR EACH ROW WHEN (NEW.reporter_id IS NULL)
EXECUTE FUNCTION clear_report_note();

-- Copies of the target's photos, kept while the report is open.
CREATE TABLE report_photos (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  storage_key text NOT NULL,
  position smallint NOT NULL,
  UNIQUE (report_id, position)
);

-- A block or a member's report hides the two members from each other.
CREATE VIEW hidden_pairs AS
SELECT blocker_id AS viewer_id, blocked_id AS user_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks
UNION ALL
SELECT reporter_id, target_user_id FROM reports
UNION ALL
SELECT target_user_id, reporter_id FROM reports;
