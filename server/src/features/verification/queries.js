export function findLatestSelfie(client, userId) {
  return client.queryRow(
    {
      name: 'findLatestSelfie',
      text: `SELECT id, status, reject_reason, reject_note, allows_face_matching,
                    status = 'pending' AND allows_face_matching AND failed_checks = '{no_photo_face}'
                      AS needs_face_photo
             FROM selfies
             WHERE user_id = $1
             ORDER BY created_at DESC
             LIMIT 1`,
    },
    [userId],
  );
}

export function findVerificationState(client, userId) {
  return client.queryRow(
    `SELECT users.status AS user_status, profile.verification,
            EXISTS (SELECT FROM photos WHERE user_id = $1 AND moderation <> 'rejected')
              AS has_comparable_photo
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );
}

/** Finds the selfie with `status` of an active member who consents to face matching. */
export function findComparableSelfie(client, { userId, status }) {
  return client.queryRow(
    `SELECT selfie.id, selfie.user_id, selfie.pose,
            selfie.front_storage_key, selfie.pose_storage_key,
            selfie.face_match_score, selfie.failed_checks, selfie.compared_photo_ids
     FROM selfies selfie
     JOIN users ON users.id = selfie.user_id
     WHERE selfie.user_id = $1
       AND selfie.status = $2
       AND selfie.allows_face_matching
       AND users.status = 'active'`,
    [userId, status],
  );
}

export function findComparablePhotos(client, userId) {
  return client.queryRows(
    `SELECT id, storage_key FROM photos WHERE user_id = $1 AND moderation <> 'rejected' ORDER BY id`,
    [userId],
  );
}

/** Resolves to `{expiresAt}` while a moderator has claimed the member, or to null. */
export function findActiveLease(client, { userId, now }) {
  return client.queryRow(
    'SELECT expires_at FROM moderation_leases WHERE user_id = $1 AND expires_at > $2',
    [userId, now],
  );
}

export function insertSelfie(client, selfie) {
  return client.queryRow(
    `INSERT INTO selfies
       (id, user_id, front_storage_key, pose_storage_key, pose, allows_face_matching, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id, status`,
    [
      selfie.id,
      selfie.userId,
      selfie.frontStorageKey,
      selfie.poseStorageKey,
      selfie.pose,
      selfie.allowsFaceMatching,
      selfie.createdAt,
    ],
  );
}

export function deleteRejectedSelfies(client, userId) {
  return client.queryRows(
    `DELETE FROM selfies WHERE user_id = $1 AND status = 'rejected' RETURNING id`,
    [userId],
  );
}

export async function updateSelfieAssessment(client, selfieId, assessment) {
  const { faceMatchScore, detectedPose, failedChecks, comparedPhotoIds } = assessment;
  await client.executeStatement(
    `UPDATE selfies
     SET face_match_score = $2, detected_pose = $3, failed_checks = $4, compared_photo_ids = $5
     WHERE id = $1 AND status = 'pending'`,
    [selfieId, faceMatchScore, detectedPose, failedChecks, comparedPhotoIds],
  );
}

export function updateSelfieStatus(client, { selfieId, status, reason, note }) {
  return client.queryRow(
    `UPDATE selfies
     SET status = $2, reject_reason = $3, reject_note = $4
     WHERE id = $1
     RETURNING user_id`,
    [selfieId, status, reason, note],
  );
}

export async function updateProfileVerification(client, userId, verification) {
  await client.executeStatement('UPDATE profiles SET verification = $2 WHERE user_id = $1', [
    userId,
    verification,
  ]);
}

export async function clearFaceMatchingConsent(client, userId) {
  await client.executeStatement(
    'UPDATE selfies SET allows_face_matching = false WHERE user_id = $1',
    [userId],
  );
}
