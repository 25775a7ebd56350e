import { UPHELD_REPORT_RETENTION_DAYS } from '@wiama/common/limits.js';
import { findPhotoStorageKeys } from './evidenceQueries.js';
import { markSystemReportsActioned } from './systemReportQueries.js';

function findReportRecords(client, userId) {
  return client.queryRows(
    `SELECT target_user_id, context, reason, note, created_at
     FROM reports
     WHERE reporter_id = $1
     ORDER BY created_at`,
    [userId],
  );
}

function findHistoryRecord(client, userId) {
  return client.queryRow(
    'SELECT upheld_report_count FROM users, get_member_history(subject_hash) WHERE id = $1',
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'reports.json', json: await findReportRecords(database, userId) };
  yield { name: 'upheld-reports.json', json: await findHistoryRecord(database, userId) };
}

export const reportsFeature = {
  listExportEntries,
  // The directory of the photo copies that 1.0.0 made.
  storedFiles: { directory: 'reports', findStorageKeys: findPhotoStorageKeys },
  retentionRules: [
    {
      tableName: 'upheld_reports',
      timeColumn: 'upheld_at',
      retentionDays: UPHELD_REPORT_RETENTION_DAYS,
    },
  ],
  onUserSuspended: (_context, transaction, userId) =>
    markSystemReportsActioned(transaction, userId),
};
