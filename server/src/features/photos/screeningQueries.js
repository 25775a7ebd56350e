/** Finds a photo that awaits a moderator, unless its member has deleted the account. */
export function findPhotoToScreen(client, photoId) {
  return client.queryRow(
    `SELECT photo.user_id, photo.storage_key
     FROM photos photo
     JOIN users ON users.id = photo.user_id
     WHERE photo.id = $1 AND photo.moderation = 'pending' AND users.status <> 'deleted'`,
    [photoId],
  );
}

export async function updatePhotoLabels(client, photoId, labels) {
  await client.executeStatement('UPDATE photos SET labels = $2 WHERE id = $1', [photoId, labels]);
}
