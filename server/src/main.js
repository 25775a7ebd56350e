import { readConfig } from './config.js';
import { createLogger } from './createLogger.js';
import { createServer } from './createServer.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createIdentityVerifier } from './features/auth/createIdentityVerifier.js';
import { importCities } from './features/cities/importCities.js';
import { unavailableReceiptVerifier } from './features/subscription/unavailableReceiptVerifier.js';
import { runUntilSignal } from './runUntilSignal.js';
import { systemClock } from './time.js';

async function startProductionServer() {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  await migrateDatabase(config.databaseUrl, logger);
  const server = await createServer(config, {
    clock: systemClock,
    logger,
    identityVerifier: createIdentityVerifier(config.oidc),
    receiptVerifier: unavailableReceiptVerifier,
    // No remote push transport is bundled. Notifications reach the app on its socket.
    pushSender: null,
  });
  await importCities(server.context.database);
  logger.info({ url: await server.listen() }, 'Server listening');
  return server;
}

await runUntilSignal(startProductionServer);
