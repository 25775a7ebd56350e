const OWN_PHOTO_COLUMNS = `
  id, client_id, position, moderation, reject_reason, reject_note,
  can_view_clear_photo(user_id, user_id) AS is_clear`;

export function findOwnPhotos(client, userId) {
  return client.queryRows(
    {
      name: 'findOwnPhotos',
      text: `SELECT ${OWN_PHOTO_COLUMNS} FROM photos WHERE user_id = $1 ORDER BY position`,
    },
    [userId],
  );
}

export function findApprovedPhotos(client, userId) {
  return client.queryRows(
    `SELECT id, storage_key
     FROM photos
     WHERE user_id = $1 AND moderation = 'approved'
     ORDER BY position`,
    [userId],
  );
}

/** Resolves to `{id, isClear}` for each approved photo. The caller has checked visibility. */
export function findPublicPhotos(client, { viewerId, ownerId }) {
  return client.queryRows(
    {
      name: 'findPublicPhotos',
      text: `SELECT id, can_view_clear_photo($1, $2) AS is_clear
             FROM photos
             WHERE user_id = $2 AND moderation = 'approved'
             ORDER BY position`,
    },
    [viewerId, ownerId],
  );
}

export function findPhotoByClientId(client, { userId, clientId }) {
  return client.queryRow(
    `SELECT ${OWN_PHOTO_COLUMNS} FROM photos WHERE user_id = $1 AND client_id = $2`,
    [userId, clientId],
  );
}

export async function insertCancelledUpload(client, { userId, clientId, now }) {
  await client.executeStatement(
    `INSERT INTO cancelled_uploads (user_id, client_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, clientId, now],
  );
}

export async function isUploadCancelled(client, { userId, clientId }) {
  const row = await client.queryRow(
    'SELECT FROM cancelled_uploads WHERE user_id = $1 AND client_id = $2',
    [userId, clientId],
  );
  return Boolean(row);
}

export function findPhotoWithAccess(client, { photoId, viewerId }) {
  return client.queryRow(
    {
      name: 'findPhotoWithAccess',
      text: `SELECT storage_key, moderation, get_access_level($2, user_id) AS access_level,
                    can_view_clear_photo($2, user_id) AS is_clear
             FROM photos
             WHERE id = $1`,
    },
    [photoId, viewerId],
  );
}

/** Delays the photo's deletion until `transaction` ends. Resolves to false if it is deleted. */
export async function lockPhotoAgainstDeletion(transaction, photoId) {
  const row = await transaction.queryRow('SELECT FROM photos WHERE id = $1 FOR KEY SHARE', [
    photoId,
  ]);
  return Boolean(row);
}

export function insertPhoto(client, { photoId, userId, clientId, storageKey, position, now }) {
  return client.queryRow(
    `INSERT INTO photos (id, user_id, client_id, storage_key, position, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${OWN_PHOTO_COLUMNS}`,
    [photoId, userId, clientId, storageKey, position, now],
  );
}

/** Sets the position of each of `photoIds` to its index. */
export async function updatePhotoPositions(client, photoIds) {
  await client.executeStatement(
    'UPDATE photos SET position = array_position($1::uuid[], id) - 1 WHERE id = ANY ($1)',
    [photoIds],
  );
}

export function deletePhoto(client, photoId) {
  return client.queryRow('DELETE FROM photos WHERE id = $1 RETURNING storage_key', [photoId]);
}

/** Stores a moderator's decision. The caller has locked the photo's owner. */
export async function applyPhotoDecision(transaction, { photoId, isApproved, reason, note }) {
  await transaction.executeStatement(
    'UPDATE photos SET moderation = $2, reject_reason = $3, reject_note = $4 WHERE id = $1',
    isApproved ? [photoId, 'approved', null, null] : [photoId, 'rejected', reason, note],
  );
}
