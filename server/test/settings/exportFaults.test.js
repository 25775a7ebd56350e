import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, it } from 'node:test';
import PgBoss from 'pg-boss';
import { waitUntil } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { createWoman } from '../support/factories.js';
import { insertTestCities } from '../support/insertTestCities.js';
import { listStoredFiles } from '../support/media.js';
import { spawnEntryPoint } from '../support/spawnEntryPoint.js';
import { startTestServer } from '../support/startTestServer.js';

const WORKER_START_TIMEOUT_MS = 120_000;

const server = await startTestServer();
const { context, database } = server;
// With cities present, the worker process skips their import.
await insertTestCities(server);
after(() => server.close());

// The table lock holds the job after it has written the first entries of the zip.
function killWorkerDuringExport(member) {
  return database.runTransaction(async transaction => {
    await transaction.executeStatement('LOCK TABLE reactions');
    const worker = spawnEntryPoint(server, 'worker.js');
    const exit = once(worker, 'exit');
    const hasPartialFile = async () =>
      (await listStoredFiles(server, member)).some(key => key.startsWith('exports/'));
    await waitUntil(hasPartialFile, WORKER_START_TIMEOUT_MS).finally(() => worker.kill('SIGKILL'));
    await exit;
  });
}

// pg-boss reads the database's clock, so the job is backdated instead of waiting for its timeout.
async function expireAbandonedJobs() {
  await database.executeStatement(
    `UPDATE pgboss.job
     SET started_on = started_on - expire_in, retry_delay = 0, retry_backoff = false
     WHERE state = 'active'`,
  );
  const boss = new PgBoss({
    connectionString: context.config.databaseUrl,
    max: 1,
    schedule: false,
  });
  await boss.start();
  await boss.expire();
  await boss.stop({ graceful: false });
}

it('completes an export whose worker process was killed', async () => {
  const member = await createWoman(server);
  await member.http.post('/me/export');
  await killWorkerDuringExport(member);
  assert.equal((await member.http.get('/me/export/file')).status, 404);
  await expireAbandonedJobs();

  await context.jobQueue.startWorkers(context);

  await waitUntil(async () => (await member.http.get('/me/export')).data.status === 'ready');
  assert.equal((await downloadExportEntries(member))['profile.json'].firstName, 'Salma');
});

it('completes an export without a missing photo, and names it', async () => {
  const member = await createWoman(server, { photos: [{}, {}] });
  const [missingPhotoId, storedPhotoId] = member.photoIds;
  await context.storage.deletePrefix(`${member.userId}/photos/${missingPhotoId}/`);

  await createReadyExport(server, member);

  const entries = await downloadExportEntries(member);
  assert.deepEqual(entries['missing-files.json'], [`photos/${missingPhotoId}.jpg`]);
  assert.ok(entries[`photos/${storedPhotoId}.jpg`]);
});

it('accepts a new export, and logs the failure to delete the previous file', async test => {
  const member = await createWoman(server);
  await createReadyExport(server, member);
  const storageError = new Error('Simulated storage failure');
  test.mock.method(context.storage, 'deleteFile', () => Promise.reject(storageError));
  const logError = test.mock.method(context.logger, 'error', () => {});

  const response = await member.http.post('/me/export');

  assert.equal(response.status, 201);
  assert.equal(logError.mock.calls[0].arguments[0].err, storageError);
});
