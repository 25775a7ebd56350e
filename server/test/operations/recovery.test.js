import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { createJobQueue } from '../../src/jobs/createJobQueue.js';
import { connectSocket, waitUntil } from '../support/clients.js';
import { createMatchedPair, createWoman, FIXTURE_RENDITIONS } from '../support/factories.js';
import { listStoredFiles, uploadPhoto } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';
import { terminateConnections } from '../support/terminateConnections.js';
import { lockTable } from './support/lockTable.js';

const server = await startTestServer({ config: { logLevel: 'silent' } });
after(() => server.close());

/** Terminates the server's connections while `startAction` waits to write to `tableName`. */
async function interruptAction(tableName, startAction) {
  const lock = await lockTable(server, tableName);
  const result = startAction();
  await lock.waitForBlockedStatement();
  await terminateConnections(lock.client);
  await lock.releaseLock();
  return result;
}

describe('terminated database connections', () => {
  it('returns 503 service_unavailable for an interrupted request', async () => {
    const { http } = await createWoman(server);

    const response = await interruptAction('users', () => http.patch('/me', { locale: 'fr' }));

    assert.equal(response.status, 503);
    assert.equal(response.data.error.code, 'service_unavailable');
  });

  it('accepts the retry of an interrupted request', async () => {
    const { http } = await createWoman(server);
    await interruptAction('users', () => http.patch('/me', { locale: 'fr' }));

    const response = await http.patch('/me', { locale: 'fr' });

    assert.equal(response.data.user.locale, 'fr');
  });

  it('acks an interrupted message with service_unavailable', async () => {
    const { man, matchId } = await createMatchedPair(server);
    const socket = await connectSocket(server, man);

    const ack = await interruptAction('messages', () =>
      socket.emitWithAck('message:send', { matchId, body: 'Salam', clientId: '1' }),
    );

    assert.equal(ack.error.code, 'service_unavailable');
  });

  it('keeps the files of an interrupted upload, whose row may have committed', async () => {
    const member = await createWoman(server, { photos: [] });

    await interruptAction('photos', () => uploadPhoto(member, FIXTURE_RENDITIONS.clear));

    assert.equal((await listStoredFiles(server, member)).length, 2);
  });

  it('resumes socket delivery between servers', async test => {
    const secondServer = await createDevelopmentServer(server.context.config);
    test.after(() => secondServer.close());
    const { woman, man, matchId } = await createMatchedPair(server);
    const senderSocket = await connectSocket(server, man);
    const recipientSocket = await connectSocket({ url: await secondServer.listen() }, woman);
    const receivedBodies = [];
    recipientSocket.on('message:new', ({ body }) => receivedBodies.push(body));
    const sendMessage = () =>
      senderSocket.emitWithAck('message:send', { matchId, body: 'Salam', clientId: '1' });

    await interruptAction('messages', sendMessage);
    await waitUntil(() => sendMessage().then(() => receivedBodies.length > 0));

    assert.equal(receivedBodies[0], 'Salam');
  });

  it('records the completion of a job after the first attempt is interrupted', async test => {
    let lock;
    const job = {
      name: 'lock-job-table',
      handleJob: async () => (lock = await lockTable(server, 'pgboss.job')),
    };
    const jobQueue = await createJobQueue({ ...server.context, jobs: [job] });
    test.after(() => jobQueue.stopWorkers());
    await server.database.runTransaction(transaction => jobQueue.enqueueJob(transaction, job.name));
    await jobQueue.startWorkers(server.context);
    await waitUntil(() => lock);
    await lock.waitForBlockedStatement('completed');

    await terminateConnections(lock.client);
    await lock.releaseLock();

    const { state } = await waitUntil(() =>
      server.database.queryRow(`SELECT state FROM pgboss.job WHERE state <> 'active'`),
    );
    assert.equal(state, 'completed');
  });
});
