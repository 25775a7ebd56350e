import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createLogger } from '../../src/createLogger.js';
import { connectSocket, waitUntil } from '../support/clients.js';
import { createMatchedPair, createWoman } from '../support/factories.js';
import { insertTestCities } from '../support/insertTestCities.js';
import { startTestServer } from '../support/startTestServer.js';

const logLines = [];
const logger = createLogger('debug', { write: line => logLines.push(line) });
const server = await startTestServer({ services: { logger } });
await insertTestCities(server);
after(() => server.close());

// A request is logged after its response is sent, so the line of a later request is awaited.
async function findLoggedValues(values) {
  const { headers } = await server.http.get('/health');
  await waitUntil(() => logLines.some(line => line.includes(headers['x-request-id'])));
  return values.filter(value => logLines.some(line => line.includes(value)));
}

// PostgreSQL quotes the whole failing row in the error of a violated check constraint.
async function refuseWritesTo(t, tableName) {
  const alterTable = action =>
    server.database.executeStatement(`ALTER TABLE ${tableName} ${action}`);
  await alterTable('ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID');
  t.after(() => alterTable('DROP CONSTRAINT refuse_writes'));
}

async function sendSocketMessage(body) {
  const { woman, matchId } = await createMatchedPair(server);
  const socket = await connectSocket(server, woman);
  return socket.emitWithAck('message:send', { matchId, body, clientId: '1' });
}

describe('the debug log', () => {
  it('contains no token or subject after a sign-in, a request and a refresh', async () => {
    const { data: session } = await server.http.post('/auth/session', {
      identityToken: 'dev:private-subject',
    });
    const { accessToken, refreshToken } = session;
    await server.http.get('/me', { headers: { Authorization: `Bearer ${accessToken}` } });
    const { data: nextTokens } = await server.http.post('/auth/refresh', { refreshToken });

    const secrets = ['private-subject', accessToken, refreshToken, ...Object.values(nextTokens)];
    assert.deepEqual(await findLoggedValues([...secrets, '/auth/refresh']), ['/auth/refresh']);
  });

  it('contains no profile text or coordinates after a profile change', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me/profile', {
      bio: 'private bio',
      lat: 45.764043,
      lng: 4.835659,
    });

    assert.equal(response.status, 200);
    assert.deepEqual(
      await findLoggedValues(['private bio', '45.764043', '4.835659', '"lat"', 'Salma']),
      [],
    );
  });

  it('contains no city query', async () => {
    const member = await createWoman(server);

    await member.http.get('/cities', { params: { query: 'Vaulx' } });

    assert.deepEqual(await findLoggedValues(['Vaulx', '/cities']), ['/cities']);
  });

  it('contains no text of a malformed JSON body', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me/profile', Buffer.from('{"bio": unquoted}'), {
      headers: { 'Content-Type': 'application/json' },
    });

    assert.equal(response.status, 400);
    assert.deepEqual(await findLoggedValues(['unquoted']), []);
  });

  it('contains no text of a flagged message', async () => {
    const ack = await sendSocketMessage('Write to wa.me/33639981234');

    assert.equal(ack.error, undefined);
    assert.deepEqual(await findLoggedValues(['wa.me']), []);
  });

  it('contains no message text after a database error', async t => {
    await refuseWritesTo(t, 'messages');

    const ack = await sendSocketMessage('private message');

    assert.equal(ack.error.code, 'internal_error');
    assert.deepEqual(await findLoggedValues(['private message']), []);
  });

  it('contains no profile text or coordinates after a database error', async t => {
    const member = await createWoman(server, { profile: { bio: 'stored bio', lat: 45.123456 } });
    await refuseWritesTo(t, 'profiles');

    const response = await member.http.patch('/me/profile', { prayer: 'most_days' });

    assert.equal(response.status, 500);
    assert.deepEqual(await findLoggedValues(['stored bio', '45.123456', 'Salma']), []);
  });
});
