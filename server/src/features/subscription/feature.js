function findSubscriptionRecords(client, userId) {
  return client.queryRows(
    'SELECT id, expires_at FROM subscriptions WHERE user_id = $1 ORDER BY expires_at',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'subscriptions.json', json: await findSubscriptionRecords(database, userId) };
}

export const subscriptionFeature = { listExportEntries };
