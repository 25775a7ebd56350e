import { readConfig } from './config.js';
import { createProductionServer } from './createProductionServer.js';
import { runUntilSignal } from './runUntilSignal.js';

await runUntilSignal(async () => {
  const server = await createProductionServer(readConfig(process.env));
  await server.serveMetrics();
  server.context.logger.info({ url: await server.listen() }, 'Server listening');
  return server;
});
