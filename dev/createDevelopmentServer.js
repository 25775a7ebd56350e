import cors from 'cors';
import { readConfig } from '../server/src/config.js';
import { createLogger } from '../server/src/createLogger.js';
import { createServer } from '../server/src/createServer.js';
import { migrateDatabase } from '../server/src/database/migrateDatabase.js';
import { createLocalStorage } from '../server/src/storage/createLocalStorage.js';
import { systemClock } from '../server/src/time.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.js';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.js';
import { createFakePushSender } from './fakePushSender.js';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Reads the server's settings from `environment`, with a development default for each. */
export function readDevelopmentConfig(environment) {
  return readConfig({
    DATABASE_URL: getDatabaseUrl(),
    // The city import, the seed and the benchmarks' inserts use the pool of requests.
    DATABASE_TIMEOUT_SECONDS: 3600,
    TOKEN_SECRET: 'development-only-access-token-secret',
    SUBJECT_HASH_SECRET: 'development-only-subject-hash-secret',
    OIDC_ISSUER: 'unused',
    OIDC_CLIENT_ID: 'unused',
    OPERATOR_NAME: 'Wiama SAS',
    OPERATOR_EMAIL: 'legal@wiama.example',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}

// A phone needs no CORS headers, so the server has none. The browser preview needs them.
function allowPreviewOrigin(httpServer) {
  const applyCors = cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 });
  const [handleRequest] = httpServer.listeners('request');
  httpServer.removeListener('request', handleRequest);
  httpServer.on('request', (request, response) => {
    applyCors(request, response, () => handleRequest(request, response));
  });
}

/** Creates the real server with the development stand-ins, on a migrated database. */
export async function createDevelopmentServer(config, serviceOverrides = {}) {
  const { clock = systemClock, logger = createLogger(config.logLevel) } = serviceOverrides;
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl, logger);
  const server = await createServer(config, {
    clock,
    logger,
    storage: createLocalStorage(config.mediaDirectory),
    identityVerifier: fakeIdentityVerifier,
    receiptVerifier: createFakeReceiptVerifier(clock),
    pushSender: createFakePushSender(),
    ...serviceOverrides,
  });
  allowPreviewOrigin(server.httpServer);
  return server;
}
