import { createLogger } from './createLogger.js';
import { createServer } from './createServer.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createIdentityVerifier } from './features/auth/createIdentityVerifier.js';
import { importCities } from './features/cities/importCities.js';
import { unavailableReceiptVerifier } from './features/subscription/unavailableReceiptVerifier.js';
import { createLocalStorage } from './storage/createLocalStorage.js';
import { createS3Storage } from './storage/createS3Storage.js';
import { systemClock } from './time.js';

/** Creates the server with the real services, on a migrated database. */
export async function createProductionServer(config) {
  const logger = createLogger(config.logLevel);
  await migrateDatabase(config.databaseUrl, logger);
  const server = await createServer(config, {
    clock: systemClock,
    logger,
    storage: config.s3 ? createS3Storage(config.s3) : createLocalStorage(config.mediaDirectory),
    identityVerifier: createIdentityVerifier(config.oidc),
    receiptVerifier: unavailableReceiptVerifier,
    // No remote push transport is bundled. Notifications reach the app on its socket.
    pushSender: null,
  });
  await importCities(server.context.database);
  return server;
}
