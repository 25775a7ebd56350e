import { io } from 'socket.io-client';
import { registerCleanup } from '../../../../test/cleanups.js';
import { startFakeServer } from '../../../../test/startFakeServer.js';
import { createChatTransport } from './createChatTransport.js';

function waitForConnectionId(socket) {
  return new Promise(resolve => socket.once('connect', () => resolve(socket.id)));
}

describe('sendEvent', () => {
  it('opens a new connection when the ack times out', async () => {
    const { url, sockets } = await startFakeServer();
    sockets.setAck('message:send', () => new Promise(() => {}));
    const socket = io(url, { transports: ['websocket'] });
    registerCleanup(() => socket.disconnect());
    const firstConnectionId = await waitForConnectionId(socket);
    const transport = createChatTransport({ socket, ackTimeoutMs: 1 });

    await expect(transport.sendEvent('message:send', {})).rejects.toMatchObject({
      code: 'timeout',
    });

    expect(await waitForConnectionId(socket)).not.toBe(firstConnectionId);
  });
});
