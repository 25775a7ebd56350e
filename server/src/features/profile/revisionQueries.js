export async function insertRevision(client, revision) {
  const { userId, firstName, birthDate, gender, profession, bio, labels, createdAt } = revision;
  await client.executeStatement(
    `INSERT INTO profile_revisions
       (user_id, first_name, birth_date, gender, profession, bio, labels, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, firstName, birthDate, gender, profession, bio, labels, createdAt],
  );
}

export async function supersedeUnpublishedRevision(client, userId) {
  await client.executeStatement(
    `UPDATE profile_revisions
     SET status = 'superseded'
     WHERE user_id = $1 AND status IN ('pending', 'rejected')`,
    [userId],
  );
}

export async function updateRevisionStatus(client, revisionId, { status, reason, note }) {
  await client.executeStatement(
    'UPDATE profile_revisions SET status = $2, reject_reason = $3, reject_note = $4 WHERE id = $1',
    [revisionId, status, reason, note],
  );
}

export async function publishRevision(client, revisionId) {
  await client.executeStatement(
    `UPDATE profiles
     SET first_name = revision.first_name,
         birth_date = revision.birth_date,
         gender = revision.gender,
         profession = revision.profession,
         bio = revision.bio,
         moderation = 'approved'
     FROM profile_revisions revision
     WHERE revision.id = $1 AND profiles.user_id = revision.user_id`,
    [revisionId],
  );
}

export async function rejectUnapprovedProfile(client, revisionId) {
  await client.executeStatement(
    `UPDATE profiles
     SET moderation = 'rejected'
     FROM profile_revisions revision
     WHERE revision.id = $1
       AND profiles.user_id = revision.user_id
       AND profiles.moderation <> 'approved'`,
    [revisionId],
  );
}

export async function markProfilePending(client, userId) {
  await client.executeStatement(`UPDATE profiles SET moderation = 'pending' WHERE user_id = $1`, [
    userId,
  ]);
}

/** Resolves to the moderated values of an approved profile, or null for any other. */
export function findApprovedValues(client, userId) {
  return client.queryRow(
    `SELECT first_name, birth_date, gender, profession, bio
     FROM profiles
     WHERE user_id = $1 AND moderation = 'approved'`,
    [userId],
  );
}
