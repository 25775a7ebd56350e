export function insertChallenge(client, { userId, pose, expiresAt }) {
  return client.queryRow(
    `INSERT INTO selfie_challenges (user_id, pose, expires_at)
     VALUES ($1, $2, $3)
     RETURNING id, pose`,
    [userId, pose, expiresAt],
  );
}

/** Deletes the member's unused challenges, and those used before `usedBefore`. */
export async function deleteStaleChallenges(client, { userId, usedBefore }) {
  await client.executeStatement(
    'DELETE FROM selfie_challenges WHERE user_id = $1 AND (used_at IS NULL OR used_at < $2)',
    [userId, usedBefore],
  );
}

export async function countUsedChallenges(client, userId) {
  const { count } = await client.queryRow(
    'SELECT count(used_at) FROM selfie_challenges WHERE user_id = $1',
    [userId],
  );
  return count;
}

/** Marks the challenge as used and resolves to `{pose}`, or to null if it cannot be used. */
export function consumeChallenge(client, { challengeId, userId, now }) {
  return client.queryRow(
    `UPDATE selfie_challenges
     SET used_at = $3
     WHERE id = $1 AND user_id = $2 AND used_at IS NULL AND expires_at > $3
     RETURNING pose`,
    [challengeId, userId, now],
  );
}
