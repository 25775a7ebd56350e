export function findQuotaUsage(client, userId, dateLocal) {
  return client.queryRow(
    `SELECT discoveries_used, super_likes_used
     FROM daily_quotas
     WHERE user_id = $1 AND date_local = $2`,
    [userId, dateLocal],
  );
}
