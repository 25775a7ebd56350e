export function findMediaFile(client, { mediaId, isPoseFrame }) {
  return client.queryRow(
    `SELECT user_id, storage_key FROM photos WHERE id = $1 AND moderation <> 'rejected'
     UNION ALL
     SELECT user_id, CASE WHEN $2 THEN pose_storage_key ELSE front_storage_key END
     FROM selfies
     WHERE id = $1 AND status <> 'rejected'
     UNION ALL
     SELECT reports.target_user_id, copy.storage_key
     FROM report_photos copy
     JOIN reports ON reports.id = copy.report_id
     WHERE copy.id = $1`,
    [mediaId, isPoseFrame],
  );
}

/** True if the member has an item in this moderator's queues, and allows them their images. */
export async function canViewImages(client, { moderatorId, userId }) {
  const row = await client.queryRow(
    `SELECT
     FROM users member
     CROSS JOIN get_eligible_moderators(member.subject_hash, member.requires_female_moderator)
     WHERE member.id = $2
       AND moderator_id = $1
       AND EXISTS (SELECT FROM open_items WHERE user_id = $2 AND is_queued)`,
    [moderatorId, userId],
  );
  return row !== null;
}

export async function insertAuditEntry(client, entry) {
  await client.executeStatement(
    `INSERT INTO moderation_decisions
       (moderator_id, user_id, decision, queue, item_id, content_type, reason, note,
        rejected_fields, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      entry.moderatorId,
      entry.userId,
      entry.decision,
      entry.queue,
      entry.itemId,
      entry.contentType ?? 'account',
      entry.reason,
      entry.note,
      entry.rejectedFields ?? [],
      entry.createdAt,
    ],
  );
}

/** Resolves to the ids of every account of `userId`'s sign-in subject, deleted ones included. */
export async function findSubjectUserIds(client, userId) {
  const rows = await client.queryRows(
    'SELECT id FROM users WHERE subject_hash = (SELECT subject_hash FROM users WHERE id = $1)',
    [userId],
  );
  return rows.map(row => row.id);
}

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

/** Resolves to the number of reinstated accounts. */
export function markSubjectReinstated(client, userId) {
  return client.executeStatement(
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
     WHERE subject_hash = (SELECT subject_hash FROM subject) AND suspended_at IS NOT NULL`,
    [userId],
  );
}

export function findSuspensions(client, { sortKey, limit }) {
  return client.queryRows(
    `SELECT users.id AS user_id, profile.first_name, users.suspended_at,
            users.suspension_reason AS reason, users.suspension_note AS note,
            users.status = 'deleted' AS is_deleted
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.suspended_at IS NOT NULL
       AND ($1::timestamptz IS NULL OR (users.suspended_at, users.id) < ($1, $2))
     ORDER BY users.suspended_at DESC, users.id DESC
     LIMIT $3`,
    [sortKey?.time, sortKey?.id, limit],
  );
}

/** `identifier` is a user id or a sign-in subject. */
export function findUserByIdentifier(client, identifier) {
  return client.queryRow(
    `SELECT id FROM users WHERE $1 IN (id::text, auth_subject) AND status <> 'deleted'`,
    [identifier],
  );
}

export async function updateUserRole(client, userId, role) {
  await client.executeStatement('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
}
