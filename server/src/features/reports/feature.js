function findReportRecords(client, userId) {
  return client.queryRows(
    `SELECT target_user_id, context, reason, note, created_at
     FROM reports
     WHERE reporter_id = $1
     ORDER BY created_at`,
    [userId],
  );
}

function findStorageKeys(client, userId) {
  return client.queryRows(
    `SELECT storage_key
     FROM report_photos
     JOIN reports ON reports.id = report_photos.report_id
     WHERE reports.target_user_id = $1`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'reports.json', json: await findReportRecords(database, userId) };
}

export const reportsFeature = {
  listExportEntries,
  storedFiles: { directory: 'reports', findStorageKeys },
};
