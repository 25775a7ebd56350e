import { Gauge, Registry } from 'prom-client';
import { findQueueStatistics } from '../features/moderation/queueQueries.js';
import { JOBS } from '../features.js';
import { findJobStatistics } from '../jobs/findJobStatistics.js';

function addGauge(registry, name, help, labelNames = []) {
  return new Gauge({ name: `wiama_${name}`, help, labelNames, registers: [registry] });
}

/** Adds a gauge with the value `getValue(row)` for the `queue` of each of `rows`. */
function addQueueGauge(registry, rows, { name, help, getValue }) {
  const gauge = addGauge(registry, name, help, ['queue']);
  rows.forEach(row => gauge.set({ queue: row.queue }, getValue(row)));
}

function addProcessGauges(registry, { database: { pool }, realtime }) {
  addGauge(registry, 'sockets', 'Open sockets.').set(realtime.listLocalSockets().length);
  const connections = addGauge(registry, 'pool_connections', 'Pool of requests.', ['state']);
  connections.set({ state: 'idle' }, pool.idleCount);
  connections.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
  addGauge(registry, 'pool_waiting', 'Statements without a connection.').set(pool.waitingCount);
}

async function addDatabaseGauges(registry, { clock, database }) {
  const [jobQueues, moderationQueues] = await Promise.all([
    findJobStatistics(database, JOBS),
    findQueueStatistics(database),
  ]);
  const getAgeSeconds = ({ oldestCreatedAt }) =>
    oldestCreatedAt ? (clock.now() - oldestCreatedAt) / 1000 : 0;

  addQueueGauge(registry, jobQueues, {
    name: 'jobs_waiting',
    help: 'Jobs that wait for a worker or a retry.',
    getValue: row => row.waitingCount,
  });
  addQueueGauge(registry, jobQueues, {
    name: 'jobs_oldest_age_seconds',
    help: 'Age of the oldest waiting job.',
    getValue: getAgeSeconds,
  });
  addQueueGauge(registry, jobQueues, {
    name: 'jobs_failed',
    help: 'Jobs that used their last retry in the past 12 hours.',
    getValue: row => row.failedCount,
  });
  addQueueGauge(registry, moderationQueues, {
    name: 'moderation_items',
    help: 'Items that await a decision.',
    getValue: row => row.itemCount,
  });
  addQueueGauge(registry, moderationQueues, {
    name: 'moderation_oldest_age_seconds',
    help: 'Age of the oldest item.',
    getValue: getAgeSeconds,
  });
  addQueueGauge(registry, moderationQueues, {
    name: 'moderation_unassignable_items',
    help: 'Items that no moderator may take.',
    getValue: row => row.unassignableCount,
  });
}

/** Resolves to a registry of the current gauges. During an outage it has only the process's own. */
export async function collectGauges(context) {
  const registry = new Registry();
  addProcessGauges(registry, context);
  const isDatabaseUp = addGauge(registry, 'database_up', '1 if the database answered the scrape.');
  try {
    await addDatabaseGauges(registry, context);
    isDatabaseUp.set(1);
  } catch (error) {
    context.logger.warn({ err: error }, 'Database metrics failed');
    isDatabaseUp.set(0);
  }
  return registry;
}
