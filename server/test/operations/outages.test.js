import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import pg from 'pg';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { createJobQueue } from '../../src/jobs/createJobQueue.js';
import { createHttpClient, waitUntil } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { terminateConnections } from '../support/terminateConnections.js';
import { lockTable } from './support/lockTable.js';
import { startDatabaseProxy } from './support/startDatabaseProxy.js';

const server = await startTestServer({ config: { logLevel: 'silent' } });
const { config } = server.context;
const administrator = new pg.Client(config.databaseUrl);
await administrator.connect();
after(async () => {
  await administrator.end();
  await server.close();
});

// The setting applies to new connections, so `administrator` can still write.
async function setReadOnly(isReadOnly) {
  await administrator.query(
    `ALTER DATABASE ${administrator.database} SET default_transaction_read_only = ${isReadOnly}`,
  );
  await terminateConnections(administrator);
}

/** Enqueues `job` once on a queue of its own, and starts its worker. */
async function startJob(test, job, logger = server.context.logger) {
  const jobQueue = await createJobQueue({ ...server.context, logger, jobs: [job] });
  test.after(() => jobQueue.stopWorkers());
  await server.database.runTransaction(transaction => jobQueue.enqueueJob(transaction, job.name));
  await jobQueue.startWorkers(server.context);
}

async function getJobState(name) {
  const { rows } = await administrator.query('SELECT state FROM pgboss.job WHERE name = $1', [
    name,
  ]);
  return rows[0].state;
}

describe('a database that does not respond', { timeout: 30_000 }, () => {
  async function startProxiedServer(test) {
    const proxy = await startDatabaseProxy(config.databaseUrl);
    const proxiedServer = await createDevelopmentServer({
      ...config,
      databaseUrl: proxy.databaseUrl,
      databaseTimeoutMs: 1000,
    });
    test.after(async () => {
      proxy.resume();
      await proxiedServer.close();
      proxy.close();
    });
    const { getAccessToken } = await createWoman(server);
    return { proxy, http: createHttpClient(await proxiedServer.listen(), getAccessToken) };
  }

  it('causes 503 for more requests than pool connections, until it responds', async test => {
    const { proxy, http } = await startProxiedServer(test);
    const paths = ['/health', ...Array(config.databasePoolSize + 5).fill('/me')];

    proxy.pause();
    const responses = await Promise.all(paths.map(path => http.get(path)));
    proxy.resume();

    assert.deepEqual([...new Set(responses.map(response => response.status))], [503]);
    await waitUntil(async () => (await http.get('/me')).status === 200);
  });

  it('causes 503 for a request that waits for a lock, and cancels its statement', async test => {
    const { http } = await startProxiedServer(test);
    const lock = await lockTable(server, 'users');

    const response = await http.patch('/me', { locale: 'fr' });

    const { rows: blockedStatements } = await administrator.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    await lock.releaseLock();
    assert.deepEqual([response.status, blockedStatements], [503, []]);
  });
});

describe('a read-only database', () => {
  it('causes 503 for a request and for the health check', async test => {
    const { http } = await createWoman(server);
    await setReadOnly(true);
    test.after(() => setReadOnly(false));

    const responses = [await http.get('/me'), await http.get('/health')];

    assert.deepEqual(
      responses.map(response => response.status),
      [503, 503],
    );
  });

  it('records the completion of a running job once it accepts writes again', async test => {
    let hasJobRun = false;
    await startJob(test, {
      name: 'set-read-only',
      handleJob: () => setReadOnly(true).then(() => (hasJobRun = true)),
    });
    await waitUntil(() => hasJobRun);
    await server.http.get('/health');

    await setReadOnly(false);

    await waitUntil(async () => (await getJobState('set-read-only')) !== 'active');
    assert.equal(await getJobState('set-read-only'), 'completed');
  });
});

describe('the job queue', () => {
  it("logs PostgreSQL's refusal to store the error of a job", async test => {
    const errorCodes = [];
    const logger = { error: ({ err }) => errorCodes.push(err.code) };
    const handleJob = () => Promise.reject(new Error('jsonb cannot store \0'));

    await startJob(test, { name: 'throw-null-character', handleJob }, logger);

    await waitUntil(() => errorCodes.length === 2);
    assert.equal(errorCodes[1], '22P05');
  });

  it('is created by several processes that start together', async test => {
    const jobs = Array.from({ length: 5 }, (_value, index) => ({ name: `new-job-${index}` }));
    async function startProcess() {
      const jobQueue = await createJobQueue({ ...server.context, jobs });
      test.after(() => jobQueue.stopWorkers());
    }
    await administrator.query('DROP SCHEMA pgboss CASCADE');

    const results = await Promise.allSettled(Array.from({ length: 4 }, startProcess));

    assert.deepEqual(
      results.filter(result => result.status === 'rejected'),
      [],
    );
  });
});
