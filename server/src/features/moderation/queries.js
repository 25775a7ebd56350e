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
    {
      name: 'canViewImages',
      text: `
        SELECT
        FROM users member
        CROSS JOIN get_eligible_moderators(member.subject_hash, member.requires_female_moderator)
        WHERE member.id = $2
          AND moderator_id = $1
          AND EXISTS (SELECT FROM open_items WHERE user_id = $2 AND is_queued)`,
    },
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
