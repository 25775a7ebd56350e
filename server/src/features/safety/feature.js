/** A deleted account has no id here, whether or not its member has returned. */
function findBlockRecords(client, userId) {
  return client.queryRows(
    `SELECT blocked.id AS blocked_id, block.created_at
     FROM blocks block
     LEFT JOIN users blocked
       ON blocked.id = block.blocked_id AND blocked.status <> 'deleted' AND NOT block.is_inherited
     WHERE block.blocker_id = $1 AND block.cause = 'block'
     ORDER BY block.created_at`,
    [userId],
  );
}

function findUnblockRecords(client, userId) {
  return client.queryRows(
    'SELECT created_at FROM unblocks WHERE user_id = $1 ORDER BY created_at',
    [userId],
  );
}

function findListingEndRecords(client, userId) {
  return client.queryRows('SELECT ended_at FROM listing_ends WHERE user_id = $1', [userId]);
}

async function* listExportEntries(database, userId) {
  yield { name: 'listing-ends.json', json: await findListingEndRecords(database, userId) };
  yield { name: 'unblocks.json', json: await findUnblockRecords(database, userId) };
  yield { name: 'blocks.json', json: await findBlockRecords(database, userId) };
}

export const safetyFeature = {
  listExportEntries,
  retentionRules: [{ tableName: 'unblocks', timeColumn: 'created_at', retentionDays: 2 }],
};
