/** Resolves to the member's latest row on or after `minDate`, or null. */
export function findLatestQuotaUsage(client, userId, minDate) {
  return client.queryRow(
    {
      name: 'findLatestQuotaUsage',
      text: `SELECT date_local, discoveries_used, super_likes_used
             FROM daily_quotas
             WHERE user_id = $1 AND date_local >= $2
             ORDER BY date_local DESC
             LIMIT 1`,
    },
    [userId, minDate],
  );
}

export async function insertQuotaDate(client, userId, dateLocal) {
  await client.executeStatement(
    'INSERT INTO daily_quotas (user_id, date_local) VALUES ($1, $2) ON CONFLICT DO NOTHING',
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
     RETURNING date_local, discoveries_used, super_likes_used`,
    [userId, dateLocal, isSuperLike ? 1 : 0],
  );
}
