import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { disconnectEndedSessions } from '../../src/features/auth/disconnectEndedSessions.js';
import { deleteUserSessions } from '../../src/features/auth/queries.js';
import { connectSocket, createSocket, waitForEvent } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const { realtime } = server.context;
after(() => server.close());

describe('a socket that missed the end of its session', () => {
  it('is the only one that the periodic check disconnects', async () => {
    const [signedOutMember, signedInMember] = [
      await createWoman(server),
      await createWoman(server),
    ];
    await connectSocket(server, signedOutMember);
    await connectSocket(server, signedInMember);
    await deleteUserSessions(server.database, signedOutMember.userId);

    await disconnectEndedSessions(server.context, realtime.listLocalSockets());

    const connectedUserIds = realtime.listLocalSockets().map(socket => socket.data.userId);
    assert.deepEqual(connectedUserIds, [signedInMember.userId]);
  });

  it('is disconnected when the session ended during the handshake', async () => {
    const member = await createWoman(server);
    realtime.socketServer.use(async (_socket, next) => {
      await deleteUserSessions(server.database, member.userId);
      next();
    });

    const reason = await waitForEvent(createSocket(server, member), 'disconnect');

    assert.equal(reason, 'io server disconnect');
  });
});
