import { findPhotoStorageKeys } from '../reports/evidenceQueries.js';
import { SCREEN_PHOTO_JOB, screenPhoto } from './screenPhoto.js';

function findPhotoRecords(client, userId) {
  return client.queryRows(
    `SELECT id, storage_key, position, moderation, reject_reason, reject_note, created_at
     FROM photos
     WHERE user_id = $1
     ORDER BY position`,
    [userId],
  );
}

function findCancelledUploadRecords(client, userId) {
  return client.queryRows(
    'SELECT client_id, created_at FROM cancelled_uploads WHERE user_id = $1 ORDER BY created_at',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield {
    name: 'cancelled-uploads.json',
    json: await findCancelledUploadRecords(database, userId),
  };
  const photos = await findPhotoRecords(database, userId);
  yield { name: 'photos.json', json: photos };
  for (const { id, storageKey } of photos) {
    yield { name: `photos/${id}.jpg`, imageStorageKey: storageKey };
  }
}

export const photosFeature = {
  jobs: [{ name: SCREEN_PHOTO_JOB, handleJob: screenPhoto }],
  listExportEntries,
  retentionRules: [{ tableName: 'cancelled_uploads', timeColumn: 'created_at', retentionDays: 1 }],
  storedFiles: { directory: 'photos', findStorageKeys: findPhotoStorageKeys },
};
