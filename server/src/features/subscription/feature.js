import { CHECK_RENEWALS_JOB } from './renewals.js';

function findSubscriptionRecords(client, userId) {
  return client.queryRows(
    `SELECT id, expires_at, has_lapsed, grace_until
     FROM subscriptions
     WHERE user_id = $1
     ORDER BY expires_at`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'subscriptions.json', json: await findSubscriptionRecords(database, userId) };
}

export const subscriptionFeature = { jobs: [CHECK_RENEWALS_JOB], listExportEntries };
