export async function upsertSubscription(client, { id, accountId, expiresAt }) {
  await client.executeStatement(
    `INSERT INTO subscriptions (id, user_id, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id, id) DO UPDATE SET expires_at = excluded.expires_at`,
    [id, accountId, expiresAt],
  );
}

/** Resolves to the member's subscription that expires last, or null. */
export function findLatestSubscription(client, userId) {
  return client.queryRow(
    `SELECT id, expires_at
     FROM subscriptions
     WHERE user_id = $1
     ORDER BY expires_at DESC
     LIMIT 1`,
    [userId],
  );
}

export async function updatePremiumStatus(client, userId, { isPremium, premiumUntil }) {
  await client.executeStatement(
    'UPDATE users SET is_premium = $2, premium_until = $3 WHERE id = $1',
    [userId, isPremium, premiumUntil],
  );
}
