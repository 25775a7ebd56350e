import { once } from 'node:events';
import http from 'node:http';
import { createHttpApp } from './createHttpApp.js';
import { createDatabase } from './database/createDatabase.js';
import { checksumEventHandler } from './features/account/events.js';
import { disconnectEndedSessions } from './features/auth/disconnectEndedSessions.js';
import { authenticateAccessToken } from './features/auth/service.js';
import { chatEventHandlers } from './features/chat/events.js';
import { deliverUnseenNotifications } from './features/notifications/service.js';
import { FEATURES, JOBS } from './features.js';
import { createHttpCloser } from './http/createHttpCloser.js';
import { createRateLimiter } from './http/createRateLimiter.js';
import { createImageModels } from './images/models/createImageModels.js';
import { createJobQueue } from './jobs/createJobQueue.js';
import { createMetrics } from './metrics/createMetrics.js';
import { createMetricsServer } from './metrics/createMetricsServer.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { createRealtime } from './realtime/createRealtime.js';
import { startInterval } from './startInterval.js';

// Longer than the usual 60 s of a proxy, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// One member's burst overflows Node's default of 511, which drops other members' connections.
const LISTEN_BACKLOG = 4096;
const SESSION_CHECK_INTERVAL_MS = 30_000;
const JOB_CONNECTION_COUNT = 4;

async function handleConnection(context, socket) {
  await disconnectEndedSessions(context, [socket]);
  await deliverUnseenNotifications(context, socket);
}

async function startListener(httpServer, host, port) {
  await once(httpServer.listen(port, host, LISTEN_BACKLOG), 'listening');
  return `http://${host}:${httpServer.address().port}`;
}

/**
 * Assembles the HTTP API, the socket server and the job workers. Every route, socket handler and
 * job receives the same `context`, except that a job's `database` has its own pool.
 * @param {object} config The result of readConfig.
 * @param {object} services clock, logger, storage, identityVerifier, receiptVerifier and pushSender.
 */
export async function createServer(config, services) {
  const { databaseUrl, databasePoolSize, databaseTimeoutMs: timeoutMs } = config;
  const { logger } = services;
  const database = createDatabase({
    databaseUrl,
    maxConnectionCount: databasePoolSize,
    timeoutMs,
    logger,
  });
  const realtime = createRealtime({ databaseUrl, timeoutMs, logger });
  // A statement of a job, such as a purge, can outlast the timeout of requests.
  const jobDatabase = createDatabase({
    databaseUrl,
    maxConnectionCount: JOB_CONNECTION_COUNT,
    logger,
  });
  const metrics = createMetrics();
  const jobQueue = await createJobQueue({ database: jobDatabase, logger, metrics, jobs: JOBS });
  const context = {
    ...services,
    config,
    database,
    realtime,
    jobQueue,
    metrics,
    features: FEATURES,
    imageModels: createImageModels(logger),
    rateLimiter: createRateLimiter(database, config.rateLimits),
  };

  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context),
  );
  realtime.socketServer.attach(httpServer);
  acceptSockets(context, {
    authenticateAccessToken,
    eventHandlers: [...chatEventHandlers, checksumEventHandler],
    handleConnection,
  });
  const checkSessions = () => disconnectEndedSessions(context, realtime.listLocalSockets());
  const sessionTimer = startInterval(checkSessions, {
    intervalMs: SESSION_CHECK_INTERVAL_MS,
    logger,
  });
  const metricsServer = config.metricsPort === undefined ? null : createMetricsServer(context);
  const closeHttpServer = createHttpCloser(httpServer);
  const closeMetricsServer = metricsServer && createHttpCloser(metricsServer);

  return {
    context,
    httpServer,
    /** Starts the job workers and the listener, and resolves to the server's URL. */
    async listen() {
      if (config.runsJobWorkers) {
        await jobQueue.startWorkers(context);
      }
      return startListener(httpServer, config.host, config.port);
    },
    /** Starts the listener of `config.metricsPort`, if it is set. */
    async serveMetrics() {
      if (metricsServer) {
        const url = await startListener(metricsServer, config.host, config.metricsPort);
        logger.info({ metricsUrl: `${url}/metrics` }, 'Metrics listening');
      }
    },
    /** Finishes the requests and jobs in progress, then closes every connection. */
    async close() {
      clearInterval(sessionTimer);
      realtime.closeSockets();
      await Promise.all([
        closeHttpServer(),
        closeMetricsServer?.(),
        jobQueue.stopWorkers(),
        // A model job is aborted instead of awaited. The queue retries it.
        context.imageModels.close(),
      ]);
      await realtime.close();
      await Promise.all([database.pool.end(), jobDatabase.pool.end()]);
    },
  };
}
