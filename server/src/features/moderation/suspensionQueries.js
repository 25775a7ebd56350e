export function markSubjectSuspended(client, { userId, reason, note, now }) {
  return client.queryRows(
    `WITH subject AS (SELECT subject_hash FROM users WHERE id = $1),
     suspended_subject AS (
       INSERT INTO suspended_subjects SELECT subject_hash FROM subject ON CONFLICT DO NOTHING
     )
     UPDATE users
     SET status = CASE status WHEN 'deleted' THEN 'deleted' ELSE 'suspended' END,
         suspended_at = coalesce(suspended_at, $4),
         suspension_reason = $2,
         suspension_note = $3
     WHERE subject_hash = (SELECT subject_hash FROM subject)
     RETURNING id`,
    [userId, reason, note, now],
  );
}

export async function isEligibleModerator(client, { moderatorId, userId }) {
  const row = await client.queryRow(
    `SELECT FROM users, get_eligible_moderators(users.subject_hash, false)
     WHERE users.id = $2 AND moderator_id = $1`,
    [moderatorId, userId],
  );
  return row !== null;
}

/** Resolves to the `{id}` of each reinstated account. */
export function markSubjectReinstated(client, userId) {
  return client.queryRows(
    `WITH subject AS (SELECT subject_hash FROM users WHERE id = $1),
     reinstated_subject AS (
       DELETE FROM suspended_subjects WHERE subject_hash = (SELECT subject_hash FROM subject)
     )
     UPDATE users
     SET status = CASE
           WHEN status = 'deleted' THEN 'deleted'
           WHEN onboarded_at IS NULL THEN 'onboarding'
           ELSE 'active'
         END,
         suspended_at = NULL,
         suspension_reason = NULL,
         suspension_note = NULL
     WHERE subject_hash = (SELECT subject_hash FROM subject) AND suspended_at IS NOT NULL
     RETURNING id`,
    [userId],
  );
}

/** One row for each sign-in subject: its latest account, under the last name that it had. */
export function findSuspensions(client, { moderatorId, sortKey, limit }) {
  return client.queryRows(
    `SELECT users.id AS user_id, users.suspended_at,
            users.suspension_reason AS reason, users.suspension_note AS note,
            users.status = 'deleted' AS is_deleted,
            (SELECT profile.first_name
             FROM users account
             JOIN profiles profile ON profile.user_id = account.id
             WHERE account.subject_hash = users.subject_hash AND profile.first_name IS NOT NULL
             ORDER BY account.created_at DESC
             LIMIT 1) AS first_name
     FROM users
     WHERE users.suspended_at IS NOT NULL
       AND users.id = (SELECT id FROM get_latest_account(users.id))
       AND $4 IN (SELECT moderator_id FROM get_eligible_moderators(users.subject_hash, false))
       AND ($1::timestamptz IS NULL OR (users.suspended_at, users.id) < ($1, $2))
     ORDER BY users.suspended_at DESC, users.id DESC
     LIMIT $3`,
    [sortKey?.time, sortKey?.id, limit, moderatorId],
  );
}
