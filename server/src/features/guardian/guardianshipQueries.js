const GUARDIANSHIP_COLUMNS = 'id, member_id, guardian_id, confirmed_at IS NOT NULL AS is_confirmed';

/** A guardianship is locked after the users and before the matches, to prevent a deadlock. */
export function lockGuardianship(transaction, memberId) {
  return transaction.queryRow(
    `SELECT ${GUARDIANSHIP_COLUMNS} FROM guardianships WHERE member_id = $1 FOR UPDATE`,
    [memberId],
  );
}

/** Locks every guardianship of `guardianId`, or only `guardianshipId`. */
export function lockOwnGuardianships(transaction, { guardianId, guardianshipId }) {
  return transaction.queryRows(
    `SELECT ${GUARDIANSHIP_COLUMNS}
     FROM guardianships
     WHERE guardian_id = $1 AND ($2::uuid IS NULL OR id = $2)
     ORDER BY id
     FOR UPDATE`,
    [guardianId, guardianshipId],
  );
}

/** The lock keeps each guardian of `memberIds` from leaving until the transaction ends. */
export function lockConfirmedGuardians(transaction, memberIds) {
  return transaction.queryRows(
    'SELECT * FROM confirmed_guardians WHERE member_id = ANY ($1) ORDER BY id FOR KEY SHARE',
    [memberIds],
  );
}

export async function upsertInvitation(client, { memberId, codeHash, expiresAt }) {
  await client.executeStatement(
    `INSERT INTO guardian_invitations (member_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (member_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [memberId, codeHash, expiresAt],
  );
}

export function findInvitation(client, codeHash) {
  return client.queryRow('SELECT member_id FROM guardian_invitations WHERE code_hash = $1', [
    codeHash,
  ]);
}

export async function deleteInvitation(client, memberId) {
  await client.executeStatement('DELETE FROM guardian_invitations WHERE member_id = $1', [
    memberId,
  ]);
}

/** Replaces a usable invitation with a guardianship. Resolves to its `{id}`, or to null. */
export function insertGuardianship(client, { codeHash, guardianId, firstName, now }) {
  return client.queryRow(
    `WITH invitation AS (
       DELETE FROM guardian_invitations
       WHERE code_hash = $1 AND expires_at > $4 AND member_id <> $2
         AND (SELECT status FROM users WHERE id = member_id) = 'active'
         AND (SELECT status FROM users WHERE id = $2) IN ('onboarding', 'active')
       RETURNING member_id
     )
     INSERT INTO guardianships (member_id, guardian_id, first_name, code_hash, created_at)
     SELECT member_id, $2, $3, $1, $4 FROM invitation
     RETURNING id`,
    [codeHash, guardianId, firstName, now],
  );
}

export async function hasPendingGuardianship(client, { guardianId, codeHash }) {
  const guardianship = await client.queryRow(
    'SELECT FROM guardianships WHERE guardian_id = $1 AND code_hash = $2 AND confirmed_at IS NULL',
    [guardianId, codeHash],
  );
  return guardianship !== null;
}

export async function markUserGuardian(client, userId) {
  await client.executeStatement('UPDATE users SET is_guardian = true WHERE id = $1', [userId]);
}

export async function markGuardianshipConfirmed(client, guardianshipId, now) {
  await client.executeStatement(
    'UPDATE guardianships SET confirmed_at = coalesce(confirmed_at, $2) WHERE id = $1',
    [guardianshipId, now],
  );
}

export async function deleteGuardianship(client, guardianshipId) {
  await client.executeStatement('DELETE FROM guardianships WHERE id = $1', [guardianshipId]);
}

export async function deleteRequestNotifications(client, memberId) {
  await client.executeStatement(
    "DELETE FROM notifications WHERE user_id = $1 AND type = 'guardian_request'",
    [memberId],
  );
}
