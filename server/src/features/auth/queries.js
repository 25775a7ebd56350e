import { USER_COLUMNS } from '../users/queries.js';

/** Locks every account of a sign-in subject, deleted ones included, as a suspension does. */
export async function lockSubjectUsers(transaction, subjectHash) {
  await transaction.executeStatement(
    'SELECT FROM users WHERE subject_hash = $1 ORDER BY id FOR NO KEY UPDATE',
    [subjectHash],
  );
}

/**
 * Creates the account of `authSubject`, with an empty profile and default preferences, unless it
 * exists. The new account of a suspended subject starts suspended.
 */
export async function insertUserIfMissing(client, { authSubject, subjectHash, now }) {
  await client.executeStatement(
    `WITH suspension AS (
       SELECT coalesce(users.suspended_at, $3) AS suspended_at,
              coalesce(users.suspension_reason, 'other') AS reason,
              users.suspension_note AS note
       FROM suspended_subjects
       LEFT JOIN users USING (subject_hash)
       WHERE subject_hash = $2
       ORDER BY users.suspended_at DESC NULLS LAST
       LIMIT 1
     ),
     new_user AS (
       INSERT INTO users (auth_subject, subject_hash, created_at, status,
                          suspended_at, suspension_reason, suspension_note)
       VALUES ($1, $2, $3,
               coalesce((SELECT 'suspended' FROM suspension), 'onboarding'),
               (SELECT suspended_at FROM suspension),
               (SELECT reason FROM suspension),
               (SELECT note FROM suspension))
       ON CONFLICT (auth_subject) WHERE status <> 'deleted' DO NOTHING
       RETURNING id
     ),
     new_profile AS (INSERT INTO profiles (user_id) SELECT id FROM new_user)
     INSERT INTO preferences (user_id) SELECT id FROM new_user`,
    [authSubject, subjectHash, now],
  );
}

export function findUserBySubject(client, authSubject) {
  return client.queryRow(
    `SELECT ${USER_COLUMNS} FROM users WHERE auth_subject = $1 AND status <> 'deleted'`,
    [authSubject],
  );
}

export function findUserBySession(client, sessionId) {
  return client.queryRow(
    {
      name: 'findUserBySession',
      text: `SELECT ${USER_COLUMNS}
             FROM sessions
             JOIN users ON users.id = sessions.user_id
             WHERE sessions.id = $1 AND users.status <> 'deleted'`,
    },
    [sessionId],
  );
}

export function insertSession(client, { userId, familyHash, tokenHash, expiresAt }) {
  return client.queryRow(
    `INSERT INTO sessions (user_id, token_family_hash, refresh_token_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id AS session_id, user_id`,
    [userId, familyHash, tokenHash, expiresAt],
  );
}

/** Keeps `sessionId` and the `keptCount` other most recently refreshed sessions of `userId`. */
export function deleteOldestSessions(client, { userId, sessionId }, keptCount) {
  return client.queryRows(
    `DELETE FROM sessions
     WHERE id IN (
       SELECT id FROM sessions WHERE user_id = $1 AND id <> $2 ORDER BY expires_at DESC OFFSET $3
     )
     RETURNING id`,
    [userId, sessionId, keptCount],
  );
}

export function findSession(client, familyHash) {
  return client.queryRow('SELECT user_id FROM sessions WHERE token_family_hash = $1', [familyHash]);
}

/** The previous token stays valid until its successor is used, in case the response was lost. */
export function rotateSessionToken(client, rotation) {
  const { familyHash, tokenHash, nextTokenHash, now, expiresAt } = rotation;
  return client.queryRow(
    `UPDATE sessions
     SET previous_refresh_token_hash = $2, refresh_token_hash = $3, expires_at = $5
     WHERE token_family_hash = $1
       AND $2 IN (refresh_token_hash, previous_refresh_token_hash)
       AND expires_at > $4
     RETURNING id AS session_id, user_id`,
    [familyHash, tokenHash, nextTokenHash, now, expiresAt],
  );
}

export function deleteSession(client, familyHash) {
  return client.queryRow('DELETE FROM sessions WHERE token_family_hash = $1 RETURNING id', [
    familyHash,
  ]);
}

export async function deleteSessionById(client, sessionId) {
  await client.executeStatement('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(client, userId) {
  await client.executeStatement('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/** Resolves to those of `sessionIds` that have ended. */
export async function findEndedSessionIds(client, sessionIds) {
  const rows = await client.queryRows(
    `SELECT id FROM unnest($1::uuid[]) requested (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = requested.id)`,
    [sessionIds],
  );
  return rows.map(row => row.id);
}
