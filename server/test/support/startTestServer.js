import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {
  createDevelopmentServer,
  readDevelopmentConfig,
} from '../../../dev/createDevelopmentServer.js';
import { dropDatabase } from '../../../dev/databases.js';
import { createHttpClient } from './clients.js';
import { createMigratedDatabase } from './createMigratedDatabase.js';

/** A clock that keeps running, and that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time) - Date.now();
    },
    advanceTime({ days = 0, hours = 0, minutes = 0 }) {
      offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
  };
}

function findStaleSearchProfiles(database) {
  return database.queryRows(
    `(TABLE discoverable_profiles EXCEPT TABLE search_profiles)
     UNION ALL
     (TABLE search_profiles EXCEPT TABLE discoverable_profiles)`,
  );
}

/**
 * Starts the real server on a new database and media directory. `config` and `services` override
 * the development ones; job workers run only with `config.runsJobWorkers`. `close` removes
 * everything, and fails if any test left search_profiles different from its view.
 */
export async function startTestServer({ config, services } = {}) {
  const databaseUrl = await createMigratedDatabase();
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'wiama-media-'));
  const defaultConfig = readDevelopmentConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: 0,
    RUN_JOB_WORKERS: false,
    LOG_LEVEL: 'error',
  });
  const clock = createTestClock();
  const server = await createDevelopmentServer(
    { ...defaultConfig, ...config },
    { clock, ...services },
  );
  const url = await server.listen();

  return {
    url,
    clock,
    context: server.context,
    database: server.context.database,
    /** An HTTP client without an access token. */
    http: createHttpClient(url),
    async close() {
      const staleRows = await findStaleSearchProfiles(server.context.database);
      await server.close();
      await dropDatabase(databaseUrl);
      await fs.rm(mediaDirectory, { recursive: true, force: true });
      assert.deepEqual(staleRows, [], 'search_profiles must equal discoverable_profiles');
    },
  };
}
