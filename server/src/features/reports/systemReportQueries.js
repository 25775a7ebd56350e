export function findOpenSystemReport(client, { matchId, targetUserId }) {
  return client.queryRow(
    `SELECT id FROM reports
     WHERE match_id = $1 AND target_user_id = $2 AND source = 'system' AND status = 'open'`,
    [matchId, targetUserId],
  );
}

/** Inserts a report that no member made. Its `source` is 'system' or 'guardian_contact'. */
export function insertSystemReport(client, report) {
  const { source, matchId, targetUserId, refId, snapshot, createdAt } = report;
  return client.queryRow(
    `INSERT INTO reports
       (source, match_id, target_user_id, context, ref_id, reason, snapshot, created_at)
     VALUES ($1, $2, $3, 'message', $4, 'other', $5, $6)
     RETURNING id`,
    [source, matchId, targetUserId, refId, snapshot, createdAt],
  );
}

/** Sets the reason, and so the priority, from the most severe of the report's labels. */
export async function updateSystemReason(client, reportId) {
  await client.executeStatement(
    `UPDATE reports
     SET reason = CASE
       WHEN 'money_request' = ANY (labels) THEN 'scam'
       WHEN 'blocklisted_term' = ANY (labels) THEN 'inappropriate'
       ELSE 'other'
     END
     WHERE id = $1`,
    [reportId],
  );
}

/** Closes the open system report that holds `message`. Resolves to its `{id}`, or to null. */
export function markSystemReportMerged(client, { matchId, sequence }) {
  return client.queryRow(
    `UPDATE reports
     SET status = 'merged', snapshot = '{}'
     WHERE match_id = $1 AND source = 'system' AND status = 'open'
       AND EXISTS (SELECT FROM reported_messages WHERE report_id = reports.id AND sequence = $2)
     RETURNING id`,
    [matchId, sequence],
  );
}

export async function markSystemReportsActioned(client, targetUserId) {
  await client.executeStatement(
    `UPDATE reports SET status = 'actioned'
     WHERE target_user_id = $1 AND source = 'system' AND status = 'open'`,
    [targetUserId],
  );
}
