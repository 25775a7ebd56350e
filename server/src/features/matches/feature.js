import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { emitMatchesHidden, endAllMatches } from './service.js';

/** The status is omitted, because it would distinguish an unmatch from a block or a suspension. */
function findMatchRecords(client, userId) {
  return client.queryRows(
    `SELECT side.match_id AS id, side.other_user_id, side.matched_at AS created_at,
            active_side.match_id IS NOT NULL AS is_active
     FROM match_sides side
     LEFT JOIN active_match_sides active_side USING (match_id, user_id)
     WHERE side.user_id = $1
     ORDER BY side.matched_at`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'matches.json', json: await findMatchRecords(database, userId) };
}

export const matchesFeature = {
  listExportEntries,
  // The deletion cascades to the match's messages and reactions.
  retentionRules: [
    { tableName: 'matches', timeColumn: 'ended_at', retentionDays: ENDED_MATCH_RETENTION_DAYS },
  ],
  onUserSuspended: emitMatchesHidden,
  onUserDeleted: endAllMatches,
};
