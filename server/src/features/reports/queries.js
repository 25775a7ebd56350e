const REPORT_COLUMNS = 'id, target_user_id, context, ref_id, reason, note, status, created_at';

export function insertReport(client, report) {
  return client.queryRow(
    `INSERT INTO reports (source, reporter_id, target_user_id, match_id, context, ref_id, reason,
                          note, labels, snapshot, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, nullif($8, ''), $9, $10, $11)
     RETURNING ${REPORT_COLUMNS}`,
    [
      report.source,
      report.reporterId,
      report.targetUserId,
      report.matchId,
      report.context,
      report.refId,
      report.reason,
      report.note,
      report.labels,
      report.snapshot,
      report.createdAt,
    ],
  );
}

export function findOpenReport(client, { reporterId, targetUserId, context, refId }) {
  return client.queryRow(
    `SELECT ${REPORT_COLUMNS}
     FROM reports
     WHERE reporter_id = $1
       AND target_user_id = $2
       AND context = $3
       AND ref_id IS NOT DISTINCT FROM $4
       AND status = 'open'`,
    [reporterId, targetUserId, context, refId],
  );
}

export function updateReportNote(client, { reportId, reporterId, note }) {
  return client.queryRow(
    'UPDATE reports SET note = $3 WHERE id = $1 AND reporter_id = $2 RETURNING id, note',
    [reportId, reporterId, note],
  );
}
