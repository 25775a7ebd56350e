import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

const AUTOSAVE_INTERVAL_MS = 50;

export function createBrowserDatabaseAdapter(options) {
  return new LokiJSAdapter({
    ...options,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
  });
}
