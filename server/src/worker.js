import { readConfig } from './config.js';
import { createProductionServer } from './createProductionServer.js';
import { runUntilSignal } from './runUntilSignal.js';

await runUntilSignal(async () => {
  const server = await createProductionServer(readConfig(process.env));
  await server.serveMetrics();
  await server.context.jobQueue.startWorkers(server.context);
  server.context.logger.info('Job workers started');
  return server;
});
