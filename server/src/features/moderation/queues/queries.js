export function findPhotoItem(client, photoId) {
  return client.queryRow(
    `SELECT id, user_id, moderation = 'pending' AS is_open FROM photos WHERE id = $1`,
    [photoId],
  );
}

export function findPhotoDetails(client, photoIds) {
  return client.queryRows(
    `SELECT id, position, labels, get_verified_selfie_id(user_id) AS verified_selfie_id
     FROM photos
     WHERE id = ANY ($1)`,
    [photoIds],
  );
}

export function findRevisionItem(client, revisionId) {
  return client.queryRow(
    `SELECT id, user_id, status = 'pending' AS is_open FROM profile_revisions WHERE id = $1`,
    [revisionId],
  );
}

function selectModeratedValues(tableAlias) {
  return `json_build_object(
    'firstName', ${tableAlias}.first_name,
    'birthDate', ${tableAlias}.birth_date,
    'gender', ${tableAlias}.gender,
    'seekingGender', coalesce(${tableAlias}.seeking_gender, profile.seeking_gender),
    'profession', ${tableAlias}.profession,
    'bio', ${tableAlias}.bio,
    'prompts', ${tableAlias}.prompts
  )`;
}

export function findRevisionDetails(client, revisionIds) {
  return client.queryRows(
    `SELECT revision.id, revision.labels,
            ${selectModeratedValues('revision')} AS submitted,
            CASE
              WHEN profile.moderation = 'approved'
                OR EXISTS (SELECT FROM hidden_profiles WHERE user_id = profile.user_id)
              THEN ${selectModeratedValues('profile')}
            END AS approved
     FROM profile_revisions revision
     JOIN profiles profile USING (user_id)
     WHERE revision.id = ANY ($1)`,
    [revisionIds],
  );
}

/** Resolves to a row for each of the revisions that corrects a hidden profile. */
export function findHiddenProfiles(client, revisionIds) {
  return client.queryRows(
    `SELECT revision.id AS revision_id, hidden.reason, hidden.note, hidden.rejected_fields,
            hidden.hidden_at, get_verified_selfie_id(revision.user_id) AS verified_selfie_id,
            ARRAY(
              SELECT json_build_object('id', id, 'isNew', created_at > hidden.hidden_at)
              FROM photos
              WHERE user_id = revision.user_id AND moderation <> 'rejected'
              ORDER BY position
            ) AS photos
     FROM profile_revisions revision
     JOIN hidden_profiles hidden USING (user_id)
     WHERE revision.id = ANY ($1)`,
    [revisionIds],
  );
}

export async function deleteUnansweredLikes(client, recipientId) {
  await client.executeStatement(
    `DELETE FROM swipes
     WHERE to_user = $1
       AND action <> 'pass'
       AND from_user NOT IN (SELECT to_user FROM swipes WHERE from_user = $1)`,
    [recipientId],
  );
}

export function findSelfieItem(client, selfieId) {
  return client.queryRow(
    `SELECT id, user_id, status = 'pending' AS is_open FROM selfies WHERE id = $1`,
    [selfieId],
  );
}

export function findSelfieDetails(client, selfieIds) {
  return client.queryRows(
    `SELECT id, pose, detected_pose, allows_face_matching, face_match_score, failed_checks,
            ARRAY(
              SELECT id FROM photos
              WHERE user_id = selfies.user_id AND moderation <> 'rejected'
              ORDER BY position
            ) AS photo_ids
     FROM selfies
     WHERE id = ANY ($1)`,
    [selfieIds],
  );
}
