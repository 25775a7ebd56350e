import { logger } from '@nozbe/watermelondb/utils/common';
import { NativeModules } from 'react-native';
import { openDatabase } from '../../database/openDatabase.js';

// Follows WMDatabaseBridge in WatermelonDB's native sources, which it reads when it is imported.
const bridge = {
  initialize: jest.fn(),
  setUpWithSchema: jest.fn(async () => true),
};
NativeModules.WMDatabaseBridge = bridge;
const { createDatabaseAdapter } = require('./createDatabaseAdapter.js');

// WatermelonDB logs the progress of each set-up.
jest.spyOn(logger, 'log').mockImplementation();

async function setUpDatabase() {
  const crashReporter = { recordError: jest.fn() };
  const database = openDatabase({ createDatabaseAdapter, crashReporter }, 'user-1');
  await database.adapter.underlyingAdapter.initializingPromise;
}

describe('createDatabaseAdapter', () => {
  it("opens the account's own file through the asynchronous native module", async () => {
    bridge.initialize.mockResolvedValue({ code: 'ok' });

    await setUpDatabase();

    expect(bridge.initialize.mock.calls[0].slice(1, 3)).toEqual(['chats-user-1', 2]);
  });

  it('creates the tables in a new file', async () => {
    bridge.initialize.mockResolvedValue({ code: 'schema_needed' });

    await setUpDatabase();

    const schemaSql = bridge.setUpWithSchema.mock.calls[0][2];
    expect(schemaSql).toMatch(/create table "chats".*create table "messages"/s);
  });
});
