import { once } from 'node:events';
import http from 'node:http';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createMemoryKeychain } from '../../../test/createMemoryKeychain.js';
import { CREDENTIALS, ROTATED_TOKENS } from '../../../test/fixtures/account.js';
import { startFakeServer } from '../../../test/startFakeServer.js';
import { createSession } from '../session/createSession.js';
import { createSocketClient } from './createSocketClient.js';

function waitForConnection(socket) {
  return new Promise(resolve => socket.once('connect', resolve));
}

async function connectClient(refreshResponse = ROTATED_TOKENS) {
  const { url, api, sockets } = await startFakeServer({ 'POST /auth/refresh': refreshResponse });
  const keychain = createMemoryKeychain(CREDENTIALS);
  const session = createSession({
    application: { version: '1.1.0' },
    config: { apiUrl: url },
    keychain,
  });
  await session.restoreSession();
  const { socket, maintainConnection } = createSocketClient(url, session);
  const closeConnection = maintainConnection();
  registerCleanup(closeConnection);
  await waitForConnection(socket);

  function expireToken() {
    sockets.setHandshakeError(token =>
      token === ROTATED_TOKENS.accessToken ? null : createErrorBody('unauthorized'),
    );
    sockets.disconnectSockets();
  }
  return { api, sockets, socket, session, closeConnection, expireToken };
}

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

describe.each([
  ['the foreground', isFocused => focusManager.setFocused(isFocused)],
  ['the network', isOnline => onlineManager.setOnline(isOnline)],
])('the socket and %s', (_name, setAvailability) => {
  it('disconnects when it is lost', async () => {
    const { socket } = await connectClient();

    setAvailability(false);

    expect(socket.connected).toBe(false);
  });

  it('reconnects when it returns', async () => {
    const { socket } = await connectClient();
    setAvailability(false);

    setAvailability(true);

    await waitFor(() => expect(socket.connected).toBe(true));
  });

  it('stays closed when it returns after a sign-out', async () => {
    const { socket, closeConnection } = await connectClient();
    setAvailability(false);
    closeConnection();

    setAvailability(true);

    expect(socket.active).toBe(false);
  });
});

describe('the socket of an API address with a path', () => {
  it('connects to the main namespace under that path', async () => {
    const httpServer = http.createServer();
    const socketServer = new Server(httpServer, { path: '/api/v1/socket.io' });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    registerCleanup(() => socketServer.close());
    const apiUrl = `http://127.0.0.1:${httpServer.address().port}/api/v1`;
    const client = createSocketClient(apiUrl, { getCredentials: () => CREDENTIALS });

    registerCleanup(client.maintainConnection());

    await waitFor(() => expect(socketServer.sockets.sockets.size).toBe(1));
  });
});

describe('the socket of a suspended member', () => {
  it.each([
    [30, false],
    [60, true],
  ])('after %i s has repeated its handshake: %s', async (seconds, isRepeated) => {
    const { socket, sockets } = await connectClient();
    jest.useFakeTimers({ advanceTimers: true });
    registerCleanup(() => jest.useRealTimers());
    sockets.setHandshakeError(() => createErrorBody('account_suspended'));
    sockets.disconnectSockets();
    await new Promise(resolve => socket.once('connect_error', resolve));

    jest.advanceTimersByTime(seconds * 1000);

    expect(socket.active).toBe(isRepeated);
  });
});

describe('the socket with an expired token', () => {
  it('reconnects after one refresh', async () => {
    const { api, socket, expireToken } = await connectClient();

    expireToken();

    await waitForConnection(socket);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('tries again after a refresh that fails temporarily', async () => {
    const refresh = jest.fn(() => ROTATED_TOKENS);
    refresh.mockReturnValueOnce(createErrorBody('service_unavailable'));
    const { socket, expireToken } = await connectClient(refresh);

    expireToken();

    await waitForConnection(socket);
    expect(refresh).toHaveBeenCalledTimes(2);
  });

  it('ends the session when the refresh token is refused', async () => {
    const { session, expireToken } = await connectClient(createErrorBody('refresh_token_invalid'));

    expireToken();

    await waitFor(() => expect(session.getCredentials()).toBeNull());
  });
});
