import { endUserSessions } from './service.js';

function findSessionRecords(client, userId) {
  return client.queryRows(
    'SELECT push_token, expires_at FROM sessions WHERE user_id = $1 ORDER BY expires_at',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'sessions.json', json: await findSessionRecords(database, userId) };
}

export const authFeature = {
  listExportEntries,
  retentionRules: [{ tableName: 'sessions', timeColumn: 'expires_at', retentionDays: 0 }],
  onUserSuspended: endUserSessions,
  onUserDeleted: endUserSessions,
};
