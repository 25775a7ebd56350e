import { createLogger } from './createLogger.js';
import { createServer } from './createServer.js';
import { assertSessionPooling } from './database/assertSessionPooling.js';
import { runWithDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createIdentityVerifier } from './features/auth/createIdentityVerifier.js';
import { importCities } from './features/cities/importCities.js';
import { unavailableReceiptVerifier } from './features/subscription/unavailableReceiptVerifier.js';
import { createLocalStorage } from './storage/createLocalStorage.js';
import { createS3Storage } from './storage/createS3Storage.js';
import { systemClock } from './time.js';

export function createProductionServices(config) {
  const logger = createLogger(config.logLevel);
  return {
    clock: systemClock,
    logger,
    storage: config.s3 ? createS3Storage(config.s3) : createLocalStorage(config.mediaDirectory),
    identityVerifier: createIdentityVerifier(config.oidc, logger),
    receiptVerifier: unavailableReceiptVerifier,
    // No remote push transport is bundled. Notifications reach the app on its socket.
    pushSender: null,
  };
}

/** Creates the server with the real services, on a migrated database. */
export async function createProductionServer(config) {
  const { databaseUrl } = config;
  const services = createProductionServices(config);
  await runWithDatabase({ databaseUrl, logger: services.logger }, async database => {
    await assertSessionPooling(database);
    await migrateDatabase(databaseUrl, services.logger);
    await importCities(database);
  });
  return createServer(config, services);
}
