/** Makes claims run one at a time, until `transaction` ends. */
export async function lockLeases(transaction) {
  await transaction.executeStatement(
    "SELECT pg_advisory_xact_lock(hashtextextended('moderation_leases', 0))",
  );
}

/** Deletes the lease of `moderatorId`, and every expired one. */
export async function releaseLeases(client, { moderatorId, now }) {
  await client.executeStatement(
    'DELETE FROM moderation_leases WHERE moderator_id = $1 OR expires_at <= $2',
    [moderatorId, now],
  );
}

export async function findLeasedUserIds(client) {
  const leases = await client.queryRows('SELECT user_id FROM moderation_leases');
  return leases.map(lease => lease.userId);
}

export async function insertLease(client, { moderatorId, userId, expiresAt }) {
  await client.executeStatement(
    'INSERT INTO moderation_leases (moderator_id, user_id, expires_at) VALUES ($1, $2, $3)',
    [moderatorId, userId, expiresAt],
  );
}
