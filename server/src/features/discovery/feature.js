import { hideIdleMembers } from './activity.js';
import { enqueueLikeRelease, RELEASE_HELD_LIKES_JOB, releaseHeldLikes } from './heldLikes.js';

function findSwipeRecords(client, userId) {
  return client.queryRows(
    'SELECT to_user, action, created_at FROM swipes WHERE from_user = $1 ORDER BY created_at',
    [userId],
  );
}

function findQuotaRecords(client, userId) {
  return client.queryRows(
    `SELECT date_local, discoveries_used, super_likes_used
     FROM daily_quotas
     WHERE user_id = $1
     ORDER BY date_local`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'daily-quotas.json', json: await findQuotaRecords(database, userId) };
  yield { name: 'swipes.json', json: await findSwipeRecords(database, userId) };
}

export const discoveryFeature = {
  jobs: [
    { name: RELEASE_HELD_LIKES_JOB, handleJob: releaseHeldLikes, cron: '5 * * * *' },
    { name: 'hide-idle-members', handleJob: hideIdleMembers, cron: '15 * * * *' },
  ],
  listExportEntries,
  retentionRules: [
    { tableName: 'candidate_rankings', timeColumn: 'expires_at', retentionDays: 0 },
    // After three days, no change of time zone can make the date current again.
    { tableName: 'daily_quotas', timeColumn: 'date_local', retentionDays: 3 },
  ],
  onVisibilityChanged: enqueueLikeRelease,
};
