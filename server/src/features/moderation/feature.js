import { CONFLICT_RETENTION_DAYS } from '@wiama/common/limits.js';
import { findOwnDecisions } from './ownDecisions.js';

async function* listExportEntries(database, userId) {
  yield { name: 'moderation-decisions.json', json: await findOwnDecisions(database, { userId }) };
}

export const moderationFeature = {
  listExportEntries,
  retentionRules: [
    {
      tableName: 'retained_conflicts',
      timeColumn: 'created_at',
      retentionDays: CONFLICT_RETENTION_DAYS,
    },
  ],
};
