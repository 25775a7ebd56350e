export function findReportItem(client, reportId) {
  return client.queryRow(
    `SELECT id, target_user_id AS user_id, source, context, ref_id, revision, decided_revision,
            status = 'open' AS is_open
     FROM reports
     WHERE id = $1`,
    [reportId],
  );
}

/** Also records, in the same statement, the revision of each report that the moderator receives. */
export function readReportDetails(client, reportIds, moderatorId) {
  return client.queryRows(
    {
      name: 'readReportDetails',
      text: `
        WITH report AS (
          SELECT *, coalesce(
            -- A member's report has the whole chat, whose sequences have no gap.
            (SELECT last_sequence FROM matches WHERE id = match_id AND source = 'member'),
            (SELECT count(*) FROM get_evidence_messages(reports))
          ) AS message_count
          FROM reports
          WHERE id = ANY ($1) AND status = 'open'
          ORDER BY id
          FOR KEY SHARE
        ), recorded_view AS (
          INSERT INTO report_views (report_id, moderator_id, revision)
          SELECT id, $2, revision FROM report
          ON CONFLICT (report_id, moderator_id) DO UPDATE SET revision = excluded.revision
            WHERE report_views.revision < excluded.revision
        )
        SELECT report.id, source, target_user_id, context, ref_id, reason, note, labels, status,
               message_count, snapshot -> 'profile' AS profile,
               ARRAY(SELECT id FROM report_photos WHERE report_id = report.id ORDER BY position)
                 AS photo_ids,
               get_verified_selfie_id(target_user_id) AS verified_selfie_id,
               (SELECT count(*) FROM reported_messages WHERE report_id = report.id)
                 AS reported_message_count,
               CASE
                 WHEN EXISTS (SELECT FROM upheld_reports WHERE report_id = report.id) THEN 'upheld'
                 WHEN decided_revision > 0 THEN 'dismissed'
               END AS earlier_outcome
        FROM report`,
    },
    [reportIds, moderatorId],
  );
}

export function findReportView(client, { reportId, moderatorId }) {
  return client.queryRow(
    'SELECT revision FROM report_views WHERE report_id = $1 AND moderator_id = $2',
    [reportId, moderatorId],
  );
}

/** Resolves to the reported messages, up to the report's `revision`, that are still in the chat. */
export function findDisplayedMessages(client, { id, revision }) {
  return client.queryRows(
    `SELECT message.id
     FROM reported_messages reported
     JOIN messages message ON message.id = reported.message_id
     WHERE reported.report_id = $1 AND reported.revision <= $2 AND NOT message.is_removed
     ORDER BY reported.sequence`,
    [id, revision],
  );
}
