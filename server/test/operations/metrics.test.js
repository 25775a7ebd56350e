import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, describe, it } from 'node:test';
import { createMetricsServer } from '../../src/metrics/createMetricsServer.js';
import { connectSocket, createHttpClient, waitUntil } from '../support/clients.js';
import { createMatchedPair, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({ config: { logLevel: 'silent' } });
const metricsServer = createMetricsServer(server.context);
await once(metricsServer.listen(0, '127.0.0.1'), 'listening');
const metricsClient = createHttpClient(`http://127.0.0.1:${metricsServer.address().port}`);
after(() => {
  metricsServer.close();
  return server.close();
});

async function fetchMetrics() {
  return (await metricsClient.get('/metrics')).data;
}

/** Resolves to the value of `series`, a name with its labels, or to undefined. */
async function fetchValue(series) {
  const line = (await fetchMetrics()).split('\n').find(text => text.startsWith(`wiama_${series} `));
  return line && Number(line.split(' ').at(-1));
}

describe('GET /metrics', () => {
  it('is not on the port of the API', async () => {
    const { http } = await createWoman(server);

    assert.equal((await http.get('/metrics')).status, 404);
  });

  it('times a request under the pattern of its route', async () => {
    const { woman, man } = await createMatchedPair(server);

    await woman.http.get(`/profiles/${man.userId}`);

    const labels = '{method="GET",route="/profiles/:userId",status="200"}';
    assert.equal(await fetchValue(`http_request_duration_seconds_count${labels}`), 1);
  });

  it('has no id or text from a request', async () => {
    const { woman, matchId } = await createMatchedPair(server);

    await woman.http.get(`/matches/${matchId}/messages`);
    await woman.http.get('/Salma');
    await server.http.get(`/profiles/${woman.userId}`);

    assert.doesNotMatch(await fetchMetrics(), /Salma|[0-9a-f]{8}-[0-9a-f]{4}-/);
  });

  it('counts the busy connections of the pool', async () => {
    const busyCount = await server.database.runTransaction(() =>
      fetchValue('pool_connections{state="busy"}'),
    );

    assert.equal(busyCount, 1);
  });

  it('counts the open sockets', async () => {
    await connectSocket(server, await createWoman(server));

    assert.equal(await fetchValue('sockets'), 1);
  });

  it('counts a failed sign-in under its error code', async () => {
    await server.http.post('/auth/session', { identityToken: 'invalid' });

    assert.equal(await fetchValue('sign_in_failures_total{code="identity_token_invalid"}'), 1);
  });

  it('gives the length, oldest item and unassignable items of a moderation queue', async () => {
    await createWoman(server, { photos: [{ moderation: 'pending' }] });
    server.clock.advanceTime({ hours: 2 });
    await createWoman(server, { photos: [{ moderation: 'pending' }] });

    const ageSeconds = await fetchValue('moderation_oldest_age_seconds{queue="photos"}');

    assert.equal(Math.round(ageSeconds / 3600), 2);
    assert.equal(await fetchValue('moderation_items{queue="photos"}'), 2);
    assert.equal(await fetchValue('moderation_unassignable_items{queue="photos"}'), 2);
  });

  it("keeps the process's own metrics while the database fails", async test => {
    test.mock.method(server.database, 'queryRows', () => Promise.reject(new Error('Simulated')));

    assert.equal(await fetchValue('database_up'), 0);
    assert.equal(await fetchValue('pool_waiting'), 0);
  });

  it('counts the waiting jobs of each queue', async () => {
    await (await createWoman(server)).http.post('/me/export');

    assert.equal(await fetchValue('jobs_waiting{queue="build-export"}'), 1);
    assert.equal(await fetchValue('jobs_waiting{queue="screen-photo"}'), 0);
  });

  it('counts a failed attempt of a job', async test => {
    await (await createWoman(server)).http.post('/me/export');
    const failRead = () => Promise.reject(new Error('Simulated read failure'));
    test.mock.method(server.context.storage, 'openFile', failRead, { times: 1 });

    await server.context.jobQueue.startWorkers(server.context);

    assert.equal(await waitUntil(() => fetchValue('job_failures_total{queue="build-export"}')), 1);
  });
});
