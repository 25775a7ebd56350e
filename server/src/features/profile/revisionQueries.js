export function insertRevision(client, revision) {
  return client.queryRow(
    `INSERT INTO profile_revisions (user_id, first_name, birth_date, gender, seeking_gender,
                                    profession, bio, prompts, labels, created_at)
     SELECT user_id, $2, $3, $4::text, CASE WHEN $4 <> gender THEN $5 END, $6, $7, $8, $9, $10
     FROM profiles
     WHERE user_id = $1
     RETURNING id`,
    [
      revision.userId,
      revision.firstName,
      revision.birthDate,
      revision.gender,
      revision.seekingGender,
      revision.profession,
      revision.bio,
      revision.prompts,
      revision.labels,
      revision.createdAt,
    ],
  );
}

export function findRevision(client, revisionId) {
  return client.queryRow(
    `SELECT user_id, first_name, birth_date, gender, profession, bio, prompts
     FROM profile_revisions
     WHERE id = $1`,
    [revisionId],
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

/** Deletes the superseded revisions of `userId`, except the latest `keptCount`. */
export async function deleteOldSupersededRevisions(client, userId, keptCount) {
  await client.executeStatement(
    `DELETE FROM profile_revisions
     WHERE id IN (
       SELECT id FROM profile_revisions
       WHERE user_id = $1 AND status = 'superseded'
       ORDER BY created_at DESC
       OFFSET $2
     )`,
    [userId, keptCount],
  );
}

export async function updateRevisionStatus(client, revisionId, decision) {
  const { status, reason, note, rejectedFields = [] } = decision;
  await client.executeStatement(
    `UPDATE profile_revisions
     SET status = $2, reject_reason = $3, reject_note = $4, rejected_fields = $5
     WHERE id = $1`,
    [revisionId, status, reason, note, rejectedFields],
  );
}

export async function publishRevision(client, revisionId) {
  await client.executeStatement(
    `UPDATE profiles
     SET first_name = revision.first_name,
         birth_date = revision.birth_date,
         gender = revision.gender,
         seeking_gender = coalesce(revision.seeking_gender, profiles.seeking_gender),
         head_covering = CASE WHEN revision.gender = 'female' THEN profiles.head_covering END,
         profession = revision.profession,
         bio = revision.bio,
         prompts = revision.prompts,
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

export async function markProfileRejected(client, userId) {
  await client.executeStatement(`UPDATE profiles SET moderation = 'rejected' WHERE user_id = $1`, [
    userId,
  ]);
}

export async function markUnapprovedProfilePending(client, userId) {
  await client.executeStatement(
    `UPDATE profiles SET moderation = 'pending' WHERE user_id = $1 AND moderation = 'rejected'`,
    [userId],
  );
}

/** Resolves to the moderated values that a revision replaces, and the profile's `moderation`. */
export function findBaseValues(client, userId) {
  return client.queryRow(
    `SELECT first_name, birth_date, gender, profession, bio, prompts, moderation
     FROM profiles
     WHERE user_id = $1`,
    [userId],
  );
}
