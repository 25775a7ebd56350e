import lokiModule from '@nozbe/watermelondb/adapters/lokijs/index.js';
import { logger } from '@nozbe/watermelondb/utils/common/index.js';

// Node imports the whole CommonJS module, and Jest its default export.
const LokiJSAdapter = lokiModule.default ?? lokiModule;

// WatermelonDB logs five lines each time that a database opens. Its warnings and errors remain.
logger.log = () => {};

/**
 * Returns a `createDatabaseAdapter` for real WatermelonDB in memory. Opening a name again starts
 * from what the previous adapter held at that moment, as after a killed app.
 */
export function createTestDatabaseFactory() {
  const adaptersByName = new Map();

  return options => {
    // Loki's autosave timer would keep the test process alive, so the content is copied here.
    const content = adaptersByName.get(options.dbName)?._driver.loki.serialize() ?? null;
    const storage = {
      loadDatabase: (_name, callback) => callback(storage.content),
      deleteDatabase(_name, callback) {
        storage.content = null;
        callback();
      },
      content,
    };
    const adapter = new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false, adapter: storage },
    });
    adaptersByName.set(options.dbName, adapter);
    return adapter;
  };
}
