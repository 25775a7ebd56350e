ALTER TABLE users ADD COLUMN requires_female_moderator boolean NOT NULL DEFAULT false;

CREATE INDEX users_moderators ON users (id) WHERE role = 'moderator';
CREATE INDEX swipes_matched ON swipes (from_user, to_user) WHERE was_matched;

-- What a decision was about, as its member reads it. A suspension and a reinstatement are about the
-- account.
ALTER TABLE moderation_decisions
  ADD COLUMN content_type text NOT NULL DEFAULT 'account',
  ADD COLUMN rejected_fields text[] NOT NULL DEFAULT '{}';

UPDATE moderation_decisions
SET content_type = CASE queue
  WHEN 'photos' THEN 'photo'
  WHEN 'selfies' THEN 'selfie'
  ELSE coalesce((SELECT context FROM reports WHERE id = item_id AND ref_id IS NOT NULL), 'profile')
END
WHERE decision IN ('approve', 'reject');

-- Each profile that a moderator hid after a report, with that decision, until a correction is
-- approved. Nothing else takes a profile's approval away.
CREATE VIEW hidden_profiles AS
SELECT profile.user_id, latest_decision.*
FROM profiles profile
CROSS JOIN LATERAL (
  SELECT reason, note, rejected_fields, created_at AS hidden_at
  FROM moderation_decisions
  WHERE user_id = profile.user_id
    AND decision = 'reject' AND queue = 'reports' AND content_type = 'profile'
  ORDER BY created_at DESC
  LIMIT 1
) latest_decision
WHERE profile.moderation <> 'approved';

CREATE FUNCTION get_verified_selfie_id(member_user_id uuid) RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT id FROM selfies
  WHERE user_id = member_user_id AND status = 'verified'
  ORDER BY created_at DESC
  LIMIT 1
$$;

-- The member whose items a moderator has claimed.
CREATE TABLE moderation_leases (
  moderator_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- A copy of moderator_conflicts, so that a conflict outlives the rows that it came from.
CREATE TABLE retained_conflicts (
  moderator_subject_hash text NOT NULL,
  member_subject_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (moderator_subject_hash, member_subject_hash)
);

-- The sign-in subjects that a moderator has matched with, blocked or reported, or whose chat was
-- shared with them as a guardian, from any account.
-- A member's own block or report is no conflict: it would be a way to escape review.
CREATE VIEW moderator_conflicts AS
SELECT moderator.subject_hash AS moderator_subject_hash, member.subject_hash AS member_subject_hash
FROM users moderator
JOIN users account USING (subject_hash)
JOIN swipes ON swipes.from_user = account.id AND swipes.was_matched
JOIN users member ON member.id = swipes.to_user
WHERE moderator.role = 'moderator'
UNION ALL
SELECT moderator.subject_hash, member.subject_hash
FROM users moderator
JOIN users account USING (subject_hash)
JOIN chat_shares share ON share.guardian_id = account.id
JOIN matches ON matches.id = share.match_id
JOIN users member ON member.id = ANY (ARRAY[matches.user_a, matches.user_b])
WHERE moderator.role = 'moderator'
UNION ALL
-- A report stores a block too.
SELECT blocker_subject_hash, blocked_subject_hash
FROM blocks
WHERE blocker_subject_hash IN (SELECT subject_hash FROM users WHERE role = 'moderator')
UNION ALL
SELECT moderator_subject_hash, member_subject_hash FROM retained_conflicts;

CREATE FUNCTION retain_conflicts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  -- Rows are inserted in key order to prevent a deadlock.
  INSERT INTO retained_conflicts (moderator_subject_hash, member_subject_hash)
  SELECT * FROM moderator_conflicts ORDER BY moderator_subject_hash, member_subject_hash
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;

-- One trigger for each deletion that can remove a conflict: a purge, an unblock and an expired chat.
CREATE TRIGGER retain_conflicts BEFORE DELETE ON users EXECUTE FUNCTION retain_conflicts();
CREATE TRIGGER retain_conflicts BEFORE DELETE ON blocks EXECUTE FUNCTION retain_conflicts();
CREATE TRIGGER retain_conflicts BEFORE DELETE ON matches EXECUTE FUNCTION retain_conflicts();

-- The allow-list of moderators who may review a member. Queues, counts, claims, images, decisions
-- and reinstatements all use it.
CREATE FUNCTION get_eligible_moderators(reviewed_subject_hash text, needs_female_moderator boolean)
RETURNS TABLE (moderator_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT moderator.id
  FROM users moderator
  JOIN profiles profile ON profile.user_id = moderator.id
  WHERE moderator.role = 'moderator'
    AND moderator.status IN ('onboarding', 'active')
    AND moderator.subject_hash <> reviewed_subject_hash
    -- NOT IN hashes the few conflicts once for the statement, and keeps a queue in index order.
    AND (moderator.subject_hash, reviewed_subject_hash) NOT IN (TABLE moderator_conflicts)
    AND (NOT needs_female_moderator
         OR (profile.gender = 'female' AND profile.moderation = 'approved'))
$$;

DROP VIEW photo_queue, profile_queue, selfie_queue, report_queue;

-- Every item that awaits a decision. Only a report stays queued after its member is suspended or
-- deleted. The branches have no WHERE or join, which would stop a queue from being read in the
-- order of its index. Each OFFSET 0 keeps one key lookup for an item, instead of a scan of the table.
CREATE VIEW open_items AS
SELECT item.queue, item.id, item.user_id, item.priority, item.created_at, member.subject_hash,
       item.queue = 'reports' OR member.status IN ('onboarding', 'active') AS is_queued,
       member.requires_female_moderator AND (
         item.shows_images
         -- The correction of a hidden profile shows images too.
         OR (item.queue = 'profiles'
             AND EXISTS (SELECT FROM hidden_profiles WHERE user_id = item.user_id OFFSET 0))
       ) AS needs_female_moderator
FROM (
  SELECT 'photos' AS queue, id, user_id, moderation = 'pending' AS is_open,
         get_label_priority(labels) AS priority, created_at, true AS shows_images
  FROM photos
  UNION ALL
  SELECT 'profiles', id, user_id, status = 'pending', get_label_priority(labels), created_at, false
  FROM profile_revisions
  UNION ALL
  SELECT 'selfies', id, user_id, status = 'pending', get_label_priority(failed_checks), created_at,
         true
  FROM selfies
  UNION ALL
  SELECT 'reports', id, target_user_id, status = 'open', get_report_priority(source, reason),
         created_at, source = 'member' AND (context <> 'message' OR ref_id IS NULL)
  FROM reports
) item
CROSS JOIN LATERAL (
  SELECT subject_hash, status, requires_female_moderator FROM users WHERE id = item.user_id OFFSET 0
) member
WHERE item.is_open;

-- Each open item, once for each moderator who may take it.
CREATE VIEW reviewable_items AS
SELECT eligible.moderator_id, item.*
FROM open_items item
CROSS JOIN get_eligible_moderators(item.subject_hash, item.needs_female_moderator) eligible;
