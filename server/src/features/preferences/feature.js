import { findPreferences } from './queries.js';

async function* listExportEntries(database, userId) {
  yield { name: 'preferences.json', json: await findPreferences(database, userId) };
}

export const preferencesFeature = { listExportEntries };
