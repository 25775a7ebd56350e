-- The most recent account of the sign-in subject that owns account_id.
CREATE FUNCTION get_latest_account(account_id uuid) RETURNS TABLE (id uuid, subject_hash text)
LANGUAGE sql STABLE AS $$
  SELECT id, subject_hash
  FROM users
  WHERE subject_hash = (SELECT subject_hash FROM users WHERE id = account_id)
  ORDER BY deleted_at DESC NULLS FIRST
  LIMIT 1
$$;

-- Blocks

-- 1.0.0 answered a blocked member's like with a pass. Nobody can swipe on a member whom they have
-- blocked, so a pass that is not older than its block is one of those.
DELETE FROM swipes
USING blocks
WHERE swipes.from_user = blocks.blocker_id AND swipes.to_user = blocks.blocked_id
  AND swipes.action = 'pass' AND swipes.created_at >= blocks.created_at;

-- A block is between two sign-in subjects, and outlives their accounts. blocker_id and blocked_id
-- are their latest accounts, so that Discover needs no join.
ALTER TABLE blocks
  DROP CONSTRAINT blocks_pkey,
  DROP CONSTRAINT blocks_blocker_id_fkey,
  DROP CONSTRAINT blocks_blocked_id_fkey,
  ALTER blocker_id DROP NOT NULL,
  ALTER blocked_id DROP NOT NULL,
  ADD FOREIGN KEY (blocker_id) REFERENCES users ON DELETE SET NULL,
  ADD FOREIGN KEY (blocked_id) REFERENCES users ON DELETE SET NULL,
  ADD blocker_subject_hash text,
  ADD blocked_subject_hash text,
  -- The block that comes with a report is not listed, and cannot be removed.
  ADD cause text NOT NULL DEFAULT 'block' CHECK (cause IN ('block', 'report')),
  -- True if blocked_id is a later account than the blocked one. The blocker never receives it, since
  -- it would tell them that the member has returned, and under which name.
  ADD is_inherited boolean NOT NULL DEFAULT false;

INSERT INTO blocks (blocker_id, blocked_id, cause, created_at)
SELECT reporter_id, target_user_id, 'report', created_at FROM reports WHERE reporter_id IS NOT NULL;

UPDATE blocks
SET (blocker_id, blocker_subject_hash) = (SELECT * FROM get_latest_account(blocker_id)),
    (blocked_id, blocked_subject_hash, is_inherited)
      = (SELECT *, id <> blocked_id FROM get_latest_account(blocked_id));

DELETE FROM blocks
USING blocks kept
WHERE (kept.blocker_subject_hash, kept.blocked_subject_hash, kept.cause)
      = (blocks.blocker_subject_hash, blocks.blocked_subject_hash, blocks.cause)
  AND (kept.is_inherited, kept.created_at, kept.ctid)
      < (blocks.is_inherited, blocks.created_at, blocks.ctid);

ALTER TABLE blocks ADD PRIMARY KEY (blocker_subject_hash, blocked_subject_hash, cause);
CREATE INDEX blocks_blocked_subject_hash ON blocks (blocked_subject_hash);
CREATE INDEX blocks_blocker_id ON blocks (blocker_id, blocked_id);

CREATE FUNCTION inherit_blocks() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE blocks SET blocker_id = account.id
  FROM new_accounts account WHERE account.subject_hash = blocks.blocker_subject_hash;

  UPDATE blocks SET blocked_id = account.id, is_inherited = true
  FROM new_accounts account WHERE account.subject_hash = blocks.blocked_subject_hash;
  RETURN NULL;
END
$$;

CREATE TRIGGER inherit_blocks AFTER INSERT ON users
REFERENCING NEW TABLE AS new_accounts
FOR EACH STATEMENT EXECUTE FUNCTION inherit_blocks();

CREATE OR REPLACE VIEW hidden_pairs AS
SELECT blocker_id AS viewer_id, blocked_id AS user_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- The recent unblocks of each member, for the daily limit.
CREATE TABLE unblocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);

CREATE INDEX unblocks_user_id ON unblocks (user_id, created_at);

-- Reports

ALTER TABLE reports
  -- Incremented by each note and each reported message that is added.
  ADD revision integer NOT NULL DEFAULT 1,
  -- The revision that the last decision covered.
  ADD decided_revision integer NOT NULL DEFAULT 0,
  DROP CONSTRAINT reports_status_check,
  -- The messages of a merged system report have moved to another report.
  ADD CHECK (status IN ('open', 'actioned', 'dismissed', 'merged'));

UPDATE reports SET decided_revision = 1 WHERE status <> 'open';

-- The last revision that each moderator received. Their decision covers no later one.
CREATE TABLE report_views (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  moderator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL,
  PRIMARY KEY (report_id, moderator_id)
);

CREATE INDEX report_views_moderator_id ON report_views (moderator_id);

-- The messages that a report is about. message_id has no foreign key, as a report outlives its chat.
CREATE TABLE reported_messages (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  sequence integer NOT NULL,
  message_id uuid NOT NULL,
  -- The revision of the report that added the message.
  revision integer NOT NULL,
  PRIMARY KEY (report_id, sequence)
);

INSERT INTO reported_messages
SELECT report.id, coalesce(message.sequence, copy.sequence), report.ref_id, 1
FROM reports report
LEFT JOIN messages message ON message.id = report.ref_id
LEFT JOIN jsonb_to_recordset(report.snapshot -> 'messages') AS copy (id uuid, sequence integer)
  ON copy.id = report.ref_id
WHERE coalesce(message.id, copy.id) IS NOT NULL;

-- The target's messages, once the report's chat has been deleted.
CREATE TABLE report_message_copies (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  sequence integer NOT NULL,
  id uuid NOT NULL,
  body text NOT NULL,
  labels text[] NOT NULL DEFAULT '{}',
  is_removed boolean NOT NULL DEFAULT false,
  -- Null in a copy that 1.0.0 made.
  created_at timestamptz,
  PRIMARY KEY (report_id, sequence)
);

INSERT INTO report_message_copies (report_id, sequence, id, body)
SELECT report.id, copy.*
FROM reports report,
     jsonb_to_recordset(report.snapshot -> 'messages') AS copy (sequence integer, id uuid, body text)
WHERE report.match_id IS NULL;

-- The messages that a moderator may read: the whole chat of a member's report, five on each side of
-- every flagged message of a system report, and otherwise only the reported ones.
CREATE FUNCTION get_evidence_messages(report reports)
RETURNS TABLE (
  sequence integer, id uuid, body text, labels text[], is_removed boolean, created_at timestamptz,
  is_from_target boolean, is_reported boolean, is_near_reported boolean
)
LANGUAGE sql STABLE AS $$
  SELECT message.*, relevance.*
  FROM (
    SELECT sequence, id,
           -- The other types hold their sender's name, or a guardian's number.
           CASE WHEN type = 'text' OR sender_id = report.target_user_id THEN body END,
           labels, is_removed, created_at, sender_id = report.target_user_id
    FROM messages
    WHERE match_id = report.match_id
    UNION ALL
    SELECT sequence, id, body, labels, is_removed, created_at, true
    FROM report_message_copies
    WHERE report_id = report.id
  ) message
  CROSS JOIN LATERAL (
    SELECT EXISTS (
             SELECT FROM reported_messages
             WHERE report_id = report.id AND sequence = message.sequence
           ) AS is_reported,
           EXISTS (
             SELECT FROM reported_messages
             WHERE report_id = report.id
               AND sequence BETWEEN message.sequence - 5 AND message.sequence + 5
           ) AS is_near_reported
  ) relevance
  WHERE report.source = 'member'
     OR (relevance.is_near_reported AND (report.source = 'system' OR relevance.is_reported))
$$;

CREATE FUNCTION copy_evidence_messages() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_message_copies
  SELECT report.id, message.sequence, message.id, message.body, message.labels, message.is_removed,
         message.created_at
  FROM reports report, get_evidence_messages(report) message
  WHERE report.match_id = OLD.id AND report.status IN ('open', 'actioned') AND message.is_from_target;
  RETURN OLD;
END
$$;

CREATE TRIGGER copy_evidence_messages BEFORE DELETE ON matches
FOR EACH ROW EXECUTE FUNCTION copy_evidence_messages();

-- Counted by sign-in subject. report_id is null once the report's target is purged.
CREATE TABLE upheld_reports (
  subject_hash text NOT NULL,
  report_id uuid UNIQUE REFERENCES reports ON DELETE SET NULL,
  upheld_at timestamptz NOT NULL
);

CREATE INDEX upheld_reports_subject_hash ON upheld_reports (subject_hash);

INSERT INTO upheld_reports
SELECT users.subject_hash, report.id, entry.created_at
FROM reports report
JOIN users ON users.id = report.target_user_id
JOIN moderation_decisions entry ON entry.item_id = report.id
WHERE report.status = 'actioned';

-- What moderators know of a sign-in subject. Of a purged account, only its upheld reports remain.
CREATE FUNCTION get_member_history(member_subject_hash text)
RETURNS TABLE (
  report_count bigint, upheld_report_count bigint, rejection_count bigint, suspension_count bigint,
  has_earlier_account boolean
)
LANGUAGE sql STABLE AS $$
  SELECT filed.count + upheld.purged_count, upheld.count, decided.*,
         cardinality(account.ids) > 1 OR upheld.purged_count > 0
  FROM (SELECT array_agg(id) AS ids FROM users WHERE subject_hash = member_subject_hash) account
  CROSS JOIN LATERAL (
    SELECT count(*) FROM reports WHERE target_user_id = ANY (account.ids) AND source = 'member'
  ) filed
  CROSS JOIN LATERAL (
    SELECT count(*) FILTER (
             WHERE decision = 'reject'
               AND (SELECT source FROM reports WHERE id = item_id) IS DISTINCT FROM 'guardian_contact'
           ) AS rejection_count,
           count(*) FILTER (WHERE decision = 'suspend') AS suspension_count
    FROM moderation_decisions
    WHERE user_id = ANY (account.ids)
  ) decided
  CROSS JOIN (
    SELECT count(*), count(*) FILTER (WHERE report_id IS NULL) AS purged_count
    FROM upheld_reports
    WHERE subject_hash = member_subject_hash
  ) upheld
$$;

-- 1.0.0 queued a system report for each flagged message, and kept them through a suspension.
UPDATE reports
SET status = 'actioned'
WHERE source = 'system' AND status = 'open'
  AND target_user_id IN (SELECT id FROM users WHERE suspended_at IS NOT NULL);

CREATE TEMPORARY TABLE report_merges ON COMMIT DROP AS
SELECT id, labels,
       first_value(id) OVER (
         PARTITION BY match_id, target_user_id
         ORDER BY get_report_priority(source, reason), created_at, id
       ) AS kept_id
FROM reports
WHERE source = 'system' AND status = 'open' AND match_id IS NOT NULL;

UPDATE reported_messages SET report_id = kept_id FROM report_merges WHERE id = report_id;

UPDATE reports
SET labels = merged.labels
FROM (
  SELECT kept_id, array_agg(DISTINCT label) AS labels
  FROM report_merges, unnest(labels) label
  GROUP BY kept_id
) merged
WHERE reports.id = merged.kept_id;

UPDATE reports SET status = 'merged' WHERE id IN (SELECT id FROM report_merges WHERE id <> kept_id);

CREATE UNIQUE INDEX reports_open_system ON reports (match_id, target_user_id)
  WHERE source = 'system' AND status = 'open';

-- Matches

-- Whether each member lets the other see their clear photos.
ALTER TABLE matches
  ADD user_a_grants_photos boolean NOT NULL DEFAULT true,
  ADD user_b_grants_photos boolean NOT NULL DEFAULT true;

CREATE FUNCTION is_photo_access_granted(match matches, owner_user_id uuid) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT (match.user_a = owner_user_id AND match.user_a_grants_photos)
      OR (match.user_b = owner_user_id AND match.user_b_grants_photos)
$$;

-- active_match_sides, and the matches with a suspended member, whose chats can only be read.
CREATE VIEW readable_match_sides AS
SELECT side.match_id, side.user_id, side.other_user_id, side.matched_at,
       other_user.status = 'active' AS is_available
FROM match_sides side
JOIN users other_user ON other_user.id = side.other_user_id
WHERE side.status = 'active' AND other_user.status IN ('active', 'suspended');
