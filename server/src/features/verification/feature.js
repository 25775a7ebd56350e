import { COMPARE_SELFIE_JOB, compareSelfie, enqueueDueComparison } from './compareSelfie.js';

function findSelfieRecords(client, userId) {
  return client.queryRows(
    `SELECT id, front_storage_key, pose_storage_key, pose, allows_face_matching, status,
            face_match_score, reject_reason, reject_note, created_at
     FROM selfies
     WHERE user_id = $1
     ORDER BY created_at`,
    [userId],
  );
}

function findStorageKeys(client, userId) {
  return client.queryRows(
    `SELECT unnest(ARRAY[front_storage_key, pose_storage_key]) AS storage_key
     FROM selfies
     WHERE user_id = $1`,
    [userId],
  );
}

function findChallengeRecords(client, userId) {
  return client.queryRows(
    'SELECT pose, expires_at, used_at FROM selfie_challenges WHERE user_id = $1 ORDER BY expires_at',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'selfie-challenges.json', json: await findChallengeRecords(database, userId) };
  const selfies = await findSelfieRecords(database, userId);
  yield { name: 'selfies.json', json: selfies };
  for (const { id, frontStorageKey, poseStorageKey } of selfies) {
    yield { name: `selfies/${id}-front.jpg`, imageStorageKey: frontStorageKey };
    yield { name: `selfies/${id}-pose.jpg`, imageStorageKey: poseStorageKey };
  }
}

export const verificationFeature = {
  jobs: [{ name: COMPARE_SELFIE_JOB, handleJob: compareSelfie }],
  listExportEntries,
  onPhotosChanged: enqueueDueComparison,
  storedFiles: { directory: 'selfies', findStorageKeys },
  // A used challenge counts against the selfie attempt limit for one day.
  retentionRules: [{ tableName: 'selfie_challenges', timeColumn: 'expires_at', retentionDays: 2 }],
};
