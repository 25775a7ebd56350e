export function findReportItem(client, reportId) {
  return client.queryRow(
    `SELECT id, target_user_id AS user_id, reporter_id, context, ref_id, status = 'open' AS is_open
     FROM reports
     WHERE id = $1`,
    [reportId],
  );
}

export function findReportDetails(client, reportIds) {
  return client.queryRows(
    `SELECT id, source, target_user_id, context, ref_id, reason, note, labels, status, snapshot,
            ARRAY(SELECT id FROM report_photos WHERE report_id = reports.id ORDER BY position)
              AS photo_ids
     FROM reports
     WHERE id = ANY ($1) AND status = 'open'`,
    [reportIds],
  );
}

/** Resolves to the messages of both members that are still stored, in each report's range. */
export function findStoredMessages(client, reportIds) {
  return client.queryRows(
    `SELECT reports.id AS report_id, message.id, message.sender_id, message.sequence, message.body
     FROM reports
     JOIN messages message USING (match_id)
     WHERE reports.id = ANY ($1)
       AND message.sequence BETWEEN (reports.snapshot ->> 'firstSequence')::integer
                                AND (reports.snapshot ->> 'lastSequence')::integer
       AND NOT message.is_removed`,
    [reportIds],
  );
}

export function findDisplayedMessage(client, messageId) {
  return client.queryRow('SELECT id FROM messages WHERE id = $1 AND NOT is_removed', [messageId]);
}

export async function markReportActioned(client, reportId) {
  await client.executeStatement("UPDATE reports SET status = 'actioned' WHERE id = $1", [reportId]);
}

/** Also empties the snapshot, whose messages would otherwise outlive their chat. */
export async function markReportDismissed(client, reportId) {
  await client.executeStatement(
    "UPDATE reports SET status = 'dismissed', snapshot = '{}' WHERE id = $1",
    [reportId],
  );
}
