export function findProfileText(client, userId) {
  return client.queryRow(
    'SELECT first_name, profession, bio, prompts FROM profiles WHERE user_id = $1',
    [userId],
  );
}

/** Refers to the files of the reported photo or, without a ref_id, of every approved one. */
export async function insertReportPhotos(client, reportId) {
  await client.executeStatement(
    `INSERT INTO report_photos (id, report_id, storage_key, position)
     SELECT gen_random_uuid(), report.id, photo.storage_key, photo.position
     FROM reports report
     JOIN photos photo ON photo.user_id = report.target_user_id
     WHERE report.id = $1
       AND (photo.id = report.ref_id OR (report.ref_id IS NULL AND photo.moderation = 'approved'))`,
    [reportId],
  );
}

export function deleteReportPhotos(client, reportId) {
  return client.queryRows('DELETE FROM report_photos WHERE report_id = $1 RETURNING storage_key', [
    reportId,
  ]);
}

/** Resolves to `{storageKey}` for each photo of `userId` that the profile or a report refers to. */
export function findPhotoStorageKeys(client, userId) {
  return client.queryRows(
    `SELECT storage_key FROM photos WHERE user_id = $1
     UNION
     SELECT storage_key
     FROM report_photos
     JOIN reports ON reports.id = report_photos.report_id
     WHERE reports.target_user_id = $1`,
    [userId],
  );
}

/** Adds those of `messages` that the report lacks, and their labels, as its next revision. */
export async function insertReportedMessages(client, reportId, messages) {
  await client.executeStatement(
    `WITH added_message AS (
       INSERT INTO reported_messages (report_id, sequence, message_id, revision)
       SELECT report.id, message.*, report.revision + 1
       FROM reports report, unnest($2::integer[], $3::uuid[]) message
       WHERE report.id = $1
       ON CONFLICT DO NOTHING
       RETURNING sequence
     )
     UPDATE reports
     SET revision = revision + 1,
         labels = ARRAY(SELECT DISTINCT unnest(labels || $4::text[]) AS label ORDER BY label)
     WHERE id = $1 AND EXISTS (SELECT FROM added_message)`,
    [
      reportId,
      messages.map(message => message.sequence),
      messages.map(message => message.id),
      messages.flatMap(message => message.labels),
    ],
  );
}

/** Removes the messages added after `afterRevision` from the report, and resolves to them. */
export function deleteReportedMessages(client, reportId, afterRevision = 0) {
  return client.queryRows(
    `DELETE FROM reported_messages reported
     USING messages message
     WHERE reported.report_id = $1 AND reported.revision > $2 AND message.id = reported.message_id
     RETURNING message.id, message.sequence, message.labels`,
    [reportId, afterRevision],
  );
}

export async function deleteCopiedText(client, reportId) {
  await client.executeStatement(
    `WITH deleted_copy AS (DELETE FROM report_message_copies WHERE report_id = $1)
     UPDATE reports SET snapshot = '{}' WHERE id = $1`,
    [reportId],
  );
}
