-- Each queue is read in (priority, created_at, id) order. Priority 1 is the most severe.

-- `labels` are screening labels, or the failed checks of a selfie.
CREATE FUNCTION get_label_priority(labels text[]) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN labels && '{nudity, blocklisted_term}' THEN 1
    WHEN labels && '{face_mismatch, frames_mismatch, photo_mismatch, copied_photo}' THEN 2
    WHEN labels <> '{}' THEN 3
    ELSE 4
  END
$$;

CREATE FUNCTION get_report_priority(source text, reason text) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN reason IN ('harassment', 'scam') THEN 1
    WHEN reason IN ('inappropriate', 'fake') THEN 2
    WHEN source = 'member' THEN 3
    ELSE 4
  END
$$;

CREATE INDEX photos_queue ON photos (get_label_priority(labels), created_at, id)
  WHERE moderation = 'pending';
CREATE INDEX profile_revisions_queue
  ON profile_revisions (get_label_priority(labels), created_at, id)
  WHERE status = 'pending';
CREATE INDEX selfies_queue ON selfies (get_label_priority(failed_checks), created_at, id)
  WHERE status = 'pending';
CREATE INDEX reports_queue ON reports (get_report_priority(source, reason), created_at, id)
  WHERE status = 'open';
CREATE INDEX reports_history ON reports (target_user_id) WHERE source = 'member';

-- The four queues have the same columns. Only a report stays queued after its member is suspended
-- or deleted.
CREATE VIEW photo_queue AS
SELECT item.id, item.user_id, users.subject_hash, NULL::uuid AS reporter_id,
       get_label_priority(item.labels) AS priority, item.created_at
FROM photos item
JOIN users ON users.id = item.user_id
WHERE item.moderation = 'pending' AND users.status IN ('onboarding', 'active');

CREATE VIEW profile_queue AS
SELECT item.id, item.user_id, users.subject_hash, NULL::uuid AS reporter_id,
       get_label_priority(item.labels) AS priority, item.created_at
FROM profile_revisions item
JOIN users ON users.id = item.user_id
WHERE item.status = 'pending' AND users.status IN ('onboarding', 'active');

CREATE VIEW selfie_queue AS
SELECT item.id, item.user_id, users.subject_hash, NULL::uuid AS reporter_id,
       get_label_priority(item.failed_checks) AS priority, item.created_at
FROM selfies item
JOIN users ON users.id = item.user_id
WHERE item.status = 'pending' AND users.status IN ('onboarding', 'active');

CREATE VIEW report_queue AS
SELECT item.id, item.target_user_id AS user_id, users.subject_hash, item.reporter_id,
       get_report_priority(item.source, item.reason) AS priority, item.created_at
FROM reports item
JOIN users ON users.id = item.target_user_id
WHERE item.status = 'open';

-- The audit log.
CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  decision text NOT NULL CHECK (decision IN ('approve', 'reject', 'suspend', 'reinstate')),
  -- Both null for a reinstatement.
  queue text,
  item_id uuid,
  reason text,
  note text,
  created_at timestamptz NOT NULL
);

CREATE INDEX moderation_decisions_moderator_id ON moderation_decisions (moderator_id, created_at);
CREATE INDEX moderation_decisions_user_id ON moderation_decisions (user_id, decision);
