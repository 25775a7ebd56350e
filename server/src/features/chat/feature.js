function findReactionRecords(client, userId) {
  return client.queryRows(
    'SELECT message_id, emoji FROM reactions WHERE user_id = $1 ORDER BY message_id',
    [userId],
  );
}

function findChatsWithSentMessages(client, userId) {
  return client.queryRows('SELECT DISTINCT match_id FROM messages WHERE sender_id = $1', [userId]);
}

function findSentMessageRecords(client, { matchId, userId }) {
  return client.queryRows(
    `SELECT id, type, body, reply_to_id, is_removed, created_at
     FROM messages
     WHERE match_id = $1 AND sender_id = $2
     ORDER BY sequence`,
    [matchId, userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'reactions.json', json: await findReactionRecords(database, userId) };
  for (const { matchId } of await findChatsWithSentMessages(database, userId)) {
    const messages = await findSentMessageRecords(database, { matchId, userId });
    yield { name: `messages/${matchId}.json`, json: messages };
  }
}

export const chatFeature = { listExportEntries };
