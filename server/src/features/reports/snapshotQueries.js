export function findProfileText(client, userId) {
  return client.queryRow(
    'SELECT first_name, profession, bio, prompts FROM profiles WHERE user_id = $1',
    [userId],
  );
}

export function findSentMessages(client, { matchId, senderId, firstSequence, lastSequence }) {
  return client.queryRows(
    `SELECT id, sequence, body
     FROM messages
     WHERE match_id = $1 AND sender_id = $2 AND sequence BETWEEN $3 AND $4 AND NOT is_removed
     ORDER BY sequence`,
    [matchId, senderId, firstSequence, lastSequence],
  );
}

export async function insertReportPhoto(client, { id, reportId, storageKey, position }) {
  await client.executeStatement(
    'INSERT INTO report_photos (id, report_id, storage_key, position) VALUES ($1, $2, $3, $4)',
    [id, reportId, storageKey, position],
  );
}

export async function deleteReportPhotos(client, reportId) {
  await client.executeStatement('DELETE FROM report_photos WHERE report_id = $1', [reportId]);
}
