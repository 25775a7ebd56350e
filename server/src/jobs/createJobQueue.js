import { setTimeout as delay } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { isConnectionError } from '../database/isConnectionError.js';

const POLLING_INTERVAL_SECONDS = 1;
const STOP_TIMEOUT_MS = 20_000;
const RECONNECTION_DELAY_MS = 500;
// A job whose process died is retried by the first maintenance after its expireInSeconds.
const MAINTENANCE_INTERVAL_SECONDS = 10;
export const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 5,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 300,
};

function createExecutor(connection) {
  return { executeSql: (statement, values) => connection.query(statement, values) };
}

async function queryWithRetries(pool, statement, values) {
  // A job that was fetched during shutdown outlives the pool. It expires and is retried.
  while (!pool.ending) {
    try {
      return await pool.query(statement, values);
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
      await delay(RECONNECTION_DELAY_MS);
    }
  }
  return null;
}

/** Resolves to a started pg-boss that has a queue for each of `jobs`. */
async function startBoss({ database, logger, jobs }) {
  const logError = error => logger.error({ err: error }, 'Job queue error');
  let isStarted = false;

  // pg-boss does not await the statements that complete or fail a job, so their rejection would end
  // the process. The job expires and is retried instead.
  async function executeSql(statement, values) {
    try {
      return await queryWithRetries(database.pool, statement, values);
    } catch (error) {
      if (!isStarted) {
        throw error;
      }
      logError(error);
      return null;
    }
  }

  const boss = new PgBoss({
    db: { executeSql },
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', logError);
  await database.runTransaction(async transaction => {
    // Processes that create queues at the same time deadlock.
    await transaction.executeStatement("SELECT pg_advisory_xact_lock(hashtext('job queues'))");
    await boss.start();
    for (const { name, options } of jobs) {
      await boss.createQueue(name, { ...DEFAULT_QUEUE_OPTIONS, ...options });
    }
  });
  isStarted = true;
  return boss;
}

/**
 * Creates a queue for each of `jobs`. A job is `{name, handleJob(context, data), cron?, options?}`,
 * where `options` are pg-boss queue options. A handler can run twice, so it must be idempotent. Its
 * context has this `database`, which needs at least two connections.
 */
export async function createJobQueue({ database, logger, metrics, jobs }) {
  const boss = await startBoss({ database, logger, jobs });

  async function startWorker(context, { name, handleJob }) {
    const workerId = await boss.work(
      name,
      { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
      async ([{ id, data }]) => {
        try {
          await handleJob({ ...context, database }, data);
        } catch (error) {
          const level = error.name === 'AbortError' ? 'info' : 'error';
          logger[level]({ err: error, jobName: name, jobId: id }, 'Job failed');
          metrics.countJobFailure(name);
          throw error;
        }
        // Fetch the next job without waiting for the polling interval.
        boss.notifyWorker(workerId);
      },
    );
  }

  return {
    /** Enqueues the job `name`, to start after `delaySeconds`, if and only if `transaction` commits. */
    async enqueueJob(transaction, name, data, { delaySeconds = 0 } = {}) {
      const db = createExecutor(transaction.connection);
      await boss.send(name, data, { db, startAfter: delaySeconds });
    },
    async startWorkers(context) {
      for (const job of jobs) {
        await startWorker(context, job);
        if (job.cron) {
          await boss.schedule(job.name, job.cron);
        }
      }
    },
    stopWorkers: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
