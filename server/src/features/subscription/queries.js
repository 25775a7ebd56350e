/** Stores the expiry that the store has reported, which ends any grace period. */
export async function upsertSubscription(client, { id, accountId, expiresAt }, now) {
  await client.executeStatement(
    `INSERT INTO subscriptions (id, user_id, expires_at, has_lapsed)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, id) DO UPDATE
     SET expires_at = excluded.expires_at, has_lapsed = excluded.has_lapsed, grace_until = NULL`,
    [id, accountId, expiresAt, expiresAt <= now],
  );
}

/** Resolves to the member's expired subscriptions, of which the store may have renewed any. */
export function findDueSubscriptions(client, userId, now) {
  return client.queryRows(
    `SELECT id, user_id, grace_until
     FROM subscriptions
     WHERE user_id = $1 AND expires_at <= $2 AND NOT has_lapsed`,
    [userId, now],
  );
}

export async function startGracePeriod(client, { id, userId }, graceUntil) {
  await client.executeStatement(
    'UPDATE subscriptions SET grace_until = $3 WHERE user_id = $1 AND id = $2',
    [userId, id, graceUntil],
  );
}

export async function markSubscriptionLapsed(client, { id, userId }) {
  await client.executeStatement(
    'UPDATE subscriptions SET has_lapsed = true, grace_until = NULL WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
}

export async function updatePremiumGrant(client, userId, grantedUntil) {
  await client.executeStatement('UPDATE users SET premium_granted_until = $2 WHERE id = $1', [
    userId,
    grantedUntil,
  ]);
}

/** Resolves to the latest end of the member's grant, subscriptions and grace periods, or null. */
export async function findPremiumEndTime(client, userId) {
  const { endTime } = await client.queryRow(
    `SELECT greatest(
              premium_granted_until,
              (SELECT max(coalesce(grace_until, expires_at))
               FROM subscriptions
               WHERE user_id = users.id AND NOT has_lapsed)
            ) AS end_time
     FROM users
     WHERE id = $1`,
    [userId],
  );
  return endTime;
}

/** A null `premiumUntil` ends Premium. Resolves to true if the status changed. */
export async function updatePremiumStatus(client, userId, premiumUntil) {
  const rowCount = await client.executeStatement(
    `UPDATE users
     SET is_premium = $2, premium_until = $3
     WHERE id = $1 AND (is_premium, premium_until) IS DISTINCT FROM ($2, $3)`,
    [userId, premiumUntil !== null, premiumUntil],
  );
  return rowCount > 0;
}
