function findBlockRecords(client, userId) {
  return client.queryRows(
    `SELECT CASE WHEN NOT is_inherited THEN blocked_id END AS blocked_id, created_at
     FROM blocks
     WHERE blocker_id = $1 AND cause = 'block'
     ORDER BY created_at`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'blocks.json', json: await findBlockRecords(database, userId) };
}

export const safetyFeature = {
  listExportEntries,
  retentionRules: [{ tableName: 'unblocks', timeColumn: 'created_at', retentionDays: 2 }],
};
