export function findOwnPhotos(client, userId) {
  return client.queryRows(
    `SELECT id, position, moderation, reject_reason, reject_note
     FROM photos
     WHERE user_id = $1
     ORDER BY position`,
    [userId],
  );
}

export function findPhotoWithAccessLevel(client, { photoId, viewerId }) {
  return client.queryRow(
    `SELECT storage_key, moderation, get_access_level($2, user_id) AS access_level
     FROM photos
     WHERE id = $1`,
    [photoId, viewerId],
  );
}
