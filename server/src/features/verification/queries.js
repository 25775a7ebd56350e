export function findLatestSelfie(client, userId) {
  return client.queryRow(
    `SELECT id, status, reject_reason, reject_note
     FROM selfies
     WHERE user_id = $1
     ORDER BY created_at DESC
     LIMIT 1`,
    [userId],
  );
}
