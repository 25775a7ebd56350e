import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { connectSocket, createHttpClient, waitForEvent, waitUntil } from '../support/clients.js';
import { createMatchedPair, createWoman } from '../support/factories.js';
import { insertTestCities } from '../support/insertTestCities.js';
import { spawnEntryPoint } from '../support/spawnEntryPoint.js';
import { startTestServer } from '../support/startTestServer.js';

// The test server and the production processes share one database, as several servers do.
const server = await startTestServer();
await insertTestCities(server);
const childProcesses = [];

function startProcess(fileName, settingOverrides) {
  const childProcess = spawnEntryPoint(server, fileName, settingOverrides);
  childProcesses.push(childProcess);
  return childProcess;
}

async function startProductionServer() {
  const childProcess = startProcess('main.js', { METRICS_PORT: '0' });
  const logEntries = [];
  createInterface(childProcess.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  const { url } = await waitUntil(() => logEntries.find(entry => entry.url), 120_000);
  return { childProcess, logEntries, url };
}

const production = await startProductionServer();

after(async () => {
  childProcesses.forEach(childProcess => childProcess.kill('SIGKILL'));
  await server.close();
});

describe('production server', () => {
  it('exits with the name of a missing setting', async () => {
    const childProcess = startProcess('main.js', { TOKEN_SECRET: undefined });

    const [errorOutput, [exitCode]] = await Promise.all([
      readText(childProcess.stderr),
      once(childProcess, 'exit'),
    ]);

    assert.match(errorOutput, /^Invalid settings: TOKEN_SECRET is a required field$/m);
    assert.equal(exitCode, 1);
  });

  it('refuses a development receipt', async () => {
    const member = await createWoman(server);
    const http = createHttpClient(production.url, member.getAccessToken);

    const response = await http.put('/me/subscription', { receipt: 'dev:premium' });

    assert.equal(response.data.error.code, 'billing_unavailable');
  });

  it('logs each request with the id that it returns in X-Request-Id', async () => {
    const response = await createHttpClient(production.url).get('/health');

    const logEntry = await waitUntil(() =>
      production.logEntries.find(entry => entry.requestId === response.headers['x-request-id']),
    );

    assert.deepEqual(logEntry.req, { method: 'GET', path: '/health' });
  });

  it('serves metrics on METRICS_PORT', async () => {
    const { metricsUrl } = production.logEntries.find(entry => entry.metricsUrl);

    const response = await createHttpClient().get(metricsUrl);

    assert.match(response.data, /^wiama_database_up 1$/m);
  });

  it('delivers a message that another process received', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const senderSocket = await connectSocket(server, man);
    const delivery = waitForEvent(await connectSocket(production, woman), 'message:new');

    senderSocket.emit('message:send', { matchId, body: 'Salam', clientId: 'client-1' });

    assert.equal((await delivery).body, 'Salam');
  });

  it('exits with status 0 on SIGTERM while a socket is open', async () => {
    const secondProduction = await startProductionServer();
    await connectSocket(secondProduction, await createWoman(server));

    secondProduction.childProcess.kill('SIGTERM');

    assert.deepEqual(await once(secondProduction.childProcess, 'exit'), [0, null]);
  });
});

describe('worker process', () => {
  it('runs a job that another process enqueued', async () => {
    const member = await createWoman(server);
    await member.http.post('/me/export');

    startProcess('worker.js');

    await waitUntil(
      async () => (await member.http.get('/me/export')).data.status === 'ready',
      60_000,
    );
    assert.equal((await member.http.get('/me/export/file')).status, 200);
  });
});
