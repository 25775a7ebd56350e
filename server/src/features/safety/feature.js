function findBlockRecords(client, userId) {
  return client.queryRows(
    'SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1 ORDER BY created_at',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'blocks.json', json: await findBlockRecords(database, userId) };
}

export const safetyFeature = { listExportEntries };
