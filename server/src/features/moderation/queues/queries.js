export function findPhotoItem(client, photoId) {
  return client.queryRow(
    `SELECT id, user_id, moderation = 'pending' AS is_open FROM photos WHERE id = $1`,
    [photoId],
  );
}

export function findPhotoDetails(client, photoIds) {
  return client.queryRows(
    `SELECT photos.id, photos.labels,
            (SELECT id FROM selfies
             WHERE user_id = photos.user_id AND status = 'verified'
             ORDER BY created_at DESC
             LIMIT 1) AS verified_selfie_id
     FROM photos
     WHERE photos.id = ANY ($1)`,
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
    'profession', ${tableAlias}.profession,
    'bio', ${tableAlias}.bio
  )`;
}

export function findRevisionDetails(client, revisionIds) {
  return client.queryRows(
    `SELECT revision.id, revision.labels,
            ${selectModeratedValues('revision')} AS submitted,
            CASE WHEN profile.moderation = 'approved' THEN ${selectModeratedValues('profile')} END
              AS approved
     FROM profile_revisions revision
     JOIN profiles profile USING (user_id)
     WHERE revision.id = ANY ($1)`,
    [revisionIds],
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
