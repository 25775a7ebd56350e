export function findQuotaUsage(client, userId, dateLocal) {
  return client.queryRow(
    {
      name: 'findQuotaUsage',
      text: `SELECT discoveries_used, super_likes_used
             FROM daily_quotas
             WHERE user_id = $1 AND date_local = $2`,
    },
    [userId, dateLocal],
  );
}

export function incrementQuotaUsage(client, { userId, dateLocal, isSuperLike }) {
  return client.queryRow(
    `INSERT INTO daily_quotas AS quota (user_id, date_local, discoveries_used, super_likes_used)
     VALUES ($1, $2, 1, $3)
     ON CONFLICT (user_id, date_local) DO UPDATE
     SET discoveries_used = quota.discoveries_used + 1,
         super_likes_used = quota.super_likes_used + excluded.super_likes_used
     RETURNING discoveries_used, super_likes_used`,
    [userId, dateLocal, isSuperLike ? 1 : 0],
  );
}
