import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { createDatabaseAdapter } from '../src/services/device/createDatabaseAdapter.js';
import { registerCleanup } from './cleanups.js';
import storedValuesByKey from './fixtures/release-1.0.0/asyncStorage.json';

// Jest resolves index.native.js, which calls the native module. index.js calls better-sqlite3.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);

const FIXTURE_DIRECTORY = path.resolve('test/fixtures/release-1.0.0');

const queryCacheKey = Object.keys(storedValuesByKey).find(key => key.endsWith(':queries'));

export const RELEASED_STORAGE_ENTRIES = Object.entries(storedValuesByKey);
export const RELEASED_QUERY_CACHE = JSON.parse(storedValuesByKey[queryCacheKey]);
export const RELEASED_USER_ID = RELEASED_QUERY_CACHE.clientState.queries[0].state.data.user.id;

const DATABASE_NAME = `chats-${RELEASED_USER_ID}`;

/**
 * Creates an empty SQLite file for RELEASED_USER_ID. Returns the phone's `createDatabaseAdapter`
 * bound to that file's directory, and `runWithConnection` for direct SQL.
 */
export function createSqliteFile() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'wiama-phone-'));
  const getFilePath = dbName => path.join(directory, `${dbName}.db`);
  registerCleanup(() => fs.rmSync(directory, { recursive: true }));
  return {
    // A reset replaces the file. A connection that stayed open would still read the deleted one.
    runWithConnection(callback) {
      const connection = new SqliteDatabase(getFilePath(DATABASE_NAME));
      try {
        return callback(connection);
      } finally {
        connection.close();
      }
    },
    createDatabaseAdapter: options =>
      createDatabaseAdapter({ ...options, dbName: getFilePath(options.dbName) }),
  };
}

/** createSqliteFile, with the chat, unsent messages and draft that 1.0.0 stored. */
export function restoreReleasedSqliteFile() {
  const file = createSqliteFile();
  const dump = fs.readFileSync(path.join(FIXTURE_DIRECTORY, `${DATABASE_NAME}.sql`), 'utf8');
  file.runWithConnection(connection => connection.exec(dump));
  return file;
}
