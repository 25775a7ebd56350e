import { findOwnProfile } from './queries.js';
import { queueHiddenProfile } from './revisions.js';

function findRevisionRecords(client, userId) {
  return client.queryRows(
    `SELECT first_name, birth_date, gender, seeking_gender, profession, bio, prompts, status,
            reject_reason, reject_note, rejected_fields, created_at
     FROM profile_revisions
     WHERE user_id = $1
     ORDER BY created_at`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'profile.json', json: await findOwnProfile(database, userId) };
  yield { name: 'profile-revisions.json', json: await findRevisionRecords(database, userId) };
}

export const profileFeature = { listExportEntries, onPhotosChanged: queueHiddenProfile };
