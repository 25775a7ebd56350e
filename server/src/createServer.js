import { once } from 'node:events';
import http from 'node:http';
import { createHttpApp } from './createHttpApp.js';
import { createDatabase } from './database/createDatabase.js';
import { authenticateAccessToken } from './features/auth/service.js';
import { chatEventHandlers } from './features/chat/events.js';
import { deliverUnseenNotifications } from './features/notifications/service.js';
import { photoJobs } from './features/photos/jobs.js';
import { settingsJobs } from './features/settings/jobs.js';
import { verificationJobs } from './features/verification/jobs.js';
import { createRateLimiter } from './http/createRateLimiter.js';
import { createImageModels } from './images/models/createImageModels.js';
import { createJobQueue } from './jobs/createJobQueue.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { createRealtime } from './realtime/createRealtime.js';

const JOBS = [...photoJobs, ...verificationJobs, ...settingsJobs];

/**
 * Assembles the HTTP API, the socket server and the job workers. Every route, socket handler and
 * job receives the same `context`.
 * @param {object} config The result of readConfig.
 * @param {object} services clock, logger, storage, identityVerifier, receiptVerifier and pushSender.
 */
export async function createServer(config, services) {
  const { databaseUrl, databasePoolSize } = config;
  const { logger } = services;
  const database = createDatabase({ databaseUrl, maxConnectionCount: databasePoolSize, logger });
  const realtime = createRealtime({ databaseUrl, logger });
  const jobQueue = await createJobQueue({ database, logger, jobs: JOBS });
  const context = {
    ...services,
    config,
    database,
    realtime,
    jobQueue,
    imageModels: createImageModels(logger),
    rateLimiter: createRateLimiter(database, config.rateLimits),
  };

  const httpServer = http.createServer(createHttpApp(context));
  realtime.socketServer.attach(httpServer);
  acceptSockets(context, {
    authenticateAccessToken,
    eventHandlers: chatEventHandlers,
    handleConnection: deliverUnseenNotifications,
  });

  return {
    context,
    httpServer,
    /** Starts the job workers and the listener, and resolves to the server's URL. */
    async listen() {
      if (config.runsJobWorkers) {
        await jobQueue.startWorkers(context);
      }
      httpServer.listen(config.port, config.host);
      await once(httpServer, 'listening');
      return `http://${config.host}:${httpServer.address().port}`;
    },
    /** Finishes the requests and jobs in progress, then closes every connection. */
    async close() {
      // A model job is aborted instead of awaited. The queue retries it.
      await Promise.all([jobQueue.stopWorkers(), context.imageModels.close()]);
      await realtime.close();
      await database.pool.end();
    },
  };
}
