const REPORT_COLUMNS = 'id, target_user_id, context, ref_id, reason, note, status, created_at';

export function insertMemberReport(client, report) {
  return client.queryRow(
    `INSERT INTO reports (reporter_id, target_user_id, match_id, context, ref_id, reason, note,
                          snapshot, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, $9)
     RETURNING ${REPORT_COLUMNS}`,
    [
      report.reporterId,
      report.targetUserId,
      report.matchId,
      report.context,
      report.refId,
      report.reason,
      report.note,
      report.snapshot,
      report.createdAt,
    ],
  );
}

/**
 * Resolves to the open report that this one repeats. One holds a chat's reported messages. A report
 * with the reason `underage` never joins one with another reason, which has a lower priority.
 */
export function findOpenReport(client, input) {
  const { reporterId, targetUserId, context, refId, matchId, reason } = input;
  return client.queryRow(
    `SELECT ${REPORT_COLUMNS}
     FROM reports
     WHERE reporter_id = $1
       AND target_user_id = $2
       AND context = $3
       AND ($4::uuid IS NULL OR ref_id = $4
            OR (context = 'message' AND ref_id IS NOT NULL AND match_id = $5))
       AND (reason = $6 OR $6 <> 'underage')
       AND status = 'open'`,
    [reporterId, targetUserId, context, refId, matchId, reason],
  );
}

export function findOwnReport(client, { reportId, reporterId }) {
  return client.queryRow(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE id = $1 AND reporter_id = $2`,
    [reportId, reporterId],
  );
}

export async function updateReportNote(client, reportId, note) {
  await client.executeStatement(
    'UPDATE reports SET note = $2, revision = revision + 1 WHERE id = $1',
    [reportId, note],
  );
}

/** `snapshot` replaces the one that a dismissal emptied. */
export async function markReportReopened(client, reportId, snapshot) {
  await client.executeStatement(
    `UPDATE reports SET status = 'open', snapshot = coalesce(nullif(snapshot, '{}'), $2)
     WHERE id = $1`,
    [reportId, snapshot],
  );
}

/** A guardian's number never counts in its member's history. */
export async function insertUpheldReport(client, reportId, upheldAt) {
  await client.executeStatement(
    `INSERT INTO upheld_reports (subject_hash, report_id, upheld_at)
     SELECT users.subject_hash, reports.id, $2
     FROM reports
     JOIN users ON users.id = reports.target_user_id
     WHERE reports.id = $1 AND reports.source <> 'guardian_contact'
     ON CONFLICT DO NOTHING`,
    [reportId, upheldAt],
  );
}

/** A member's report stays open if it has changed since `revision`. Once upheld, it stays so. */
export function markReportDecided(client, { reportId, revision, isUpheld }) {
  return client.queryRow(
    `UPDATE reports
     SET decided_revision = $2,
         status = CASE
           WHEN source = 'member' AND revision > $2 THEN 'open'
           WHEN $3 OR EXISTS (SELECT FROM upheld_reports WHERE report_id = $1) THEN 'actioned'
           ELSE 'dismissed'
         END
     WHERE id = $1
     RETURNING status, match_id, target_user_id`,
    [reportId, revision, isUpheld],
  );
}
