import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { endAllMatches } from './service.js';
import { emitMatchesUnavailable, endSuspendedMatches, restoreMatches } from './suspendedMatches.js';
import { dropUnmatchMessages } from './unmatchMessageQueries.js';

/** The status is omitted, because it would distinguish an unmatch from a block. */
function findMatchRecords(client, userId) {
  return client.queryRows(
    `SELECT side.match_id AS id, side.other_user_id, side.matched_at AS created_at,
            side.status = 'active' AS is_active, sent.unmatch_message_id,
            is_match_opened(matches, $1) AS is_opened,
            is_photo_access_granted(matches, $1) AS is_photo_access_granted
     FROM match_sides side
     JOIN matches ON matches.id = side.match_id
     LEFT JOIN unmatch_messages sent ON sent.match_id = side.match_id AND sent.sender_id = $1
     WHERE side.user_id = $1
     ORDER BY side.matched_at`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'matches.json', json: await findMatchRecords(database, userId) };
}

export const matchesFeature = {
  jobs: [{ name: 'end-suspended-matches', handleJob: endSuspendedMatches, cron: '25 * * * *' }],
  listExportEntries,
  // The deletion cascades to the match's messages and reactions.
  retentionRules: [
    { tableName: 'matches', timeColumn: 'ended_at', retentionDays: ENDED_MATCH_RETENTION_DAYS },
  ],
  async onUserSuspended(context, transaction, userId) {
    await emitMatchesUnavailable(context, transaction, userId);
    await dropUnmatchMessages(transaction, { userId });
  },
  onUserReinstated: restoreMatches,
  async onUserDeleted(context, transaction, userId) {
    await endAllMatches(context, transaction, userId);
    await dropUnmatchMessages(transaction, { userId });
  },
};
