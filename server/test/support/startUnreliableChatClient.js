import { EventEmitter } from 'node:events';
import { createChatClient } from '../../../src/features/chat/client/createChatClient.js';
import { createHttpClient } from '../../../src/services/http/createHttpClient.js';
import { RequestError } from '../../../src/services/http/RequestError.js';
import { createSocketClient } from '../../../src/services/socket/createSocketClient.js';
import { createTestDatabaseFactory } from '../../../test/createTestDatabaseFactory.js';
import { openDatabase } from '../../../test/openDatabaseInNode.js';

const TIMINGS = { ackTimeoutMs: 10_000, retryDelayMs: 1, synchronizationIntervalMs: 200 };

function wrapSocket(socket, injectFault) {
  const emitter = new EventEmitter();
  let delayedEvent = null;
  let latestAck;

  socket.on('connect', () => emitter.emit('connect'));
  socket.onAny((...event) => {
    if (injectFault('lostEvent')) {
      return;
    }
    if (!delayedEvent && injectFault('reorderedEvent')) {
      delayedEvent = event;
      return;
    }
    emitter.emit(...event);
    if (delayedEvent) {
      emitter.emit(...delayedEvent);
      delayedEvent = null;
    }
  });

  async function emitWithAck(timeoutMs, ...event) {
    if (injectFault('lostRequest')) {
      throw new Error('Injected lost request');
    }
    if (injectFault('lostAck')) {
      socket.emit(...event);
      throw new Error('Injected lost ack');
    }
    latestAck = socket.timeout(timeoutMs).emitWithAck(...event);
    return latestAck;
  }

  return {
    get connected() {
      return socket.connected;
    },
    on: emitter.on.bind(emitter),
    off: emitter.off.bind(emitter),
    disconnect: () => socket.disconnect(),
    timeout: timeoutMs => ({ emitWithAck: (...event) => emitWithAck(timeoutMs, ...event) }),
    waitForLatestAck: () => latestAck,
  };
}

/**
 * Runs the app's chat client, database and socket for `member` against the real `server`.
 * @param {Function} injectFault Returns whether the named fault occurs this time.
 */
export async function startUnreliableChatClient(server, member, injectFault) {
  const { userId } = member;
  const credentials = { userId, accessToken: await member.getAccessToken() };
  const session = {
    getCredentials: () => credentials,
    getSignOutSignal: () => new AbortController().signal,
  };
  const errors = [];
  const requestedPaths = [];
  const crashReporter = { recordError: error => errors.push(error) };
  const services = { crashReporter, createDatabaseAdapter: createTestDatabaseFactory() };

  const httpClient = createHttpClient(server.url, session);
  httpClient.defaults.proxy = false;
  httpClient.interceptors.response.use(response => {
    requestedPaths.push(response.config.url);
    if (injectFault('lostResponse')) {
      throw new RequestError({ code: 'network_error', message: 'Injected lost response' });
    }
    return response;
  });

  function launchApp() {
    const { socket, maintainConnection } = createSocketClient(server.url, session);
    const unreliableSocket = wrapSocket(socket, injectFault);
    const client = createChatClient({
      userId,
      database: openDatabase(services, userId),
      socket: unreliableSocket,
      httpClient,
      crashReporter,
      onMatchEnded: memberId => errors.push(new Error(`The match with ${memberId} was dropped`)),
      onPhotoAccessChanged() {},
      timings: TIMINGS,
    });
    client.startClient();
    return { client, socket, unreliableSocket, closeConnection: maintainConnection() };
  }

  let app = launchApp();

  function stopApp() {
    app.client.stopClient();
    app.closeConnection();
  }

  return {
    errors,
    requestedPaths,
    stopApp,
    getSocket: () => app.socket,
    getClient: () => app.client,
    waitForLatestAck: () => app.unreliableSocket.waitForLatestAck(),
    fetchRecords(table, ...clauses) {
      const { database } = app.client;
      const query = database.get(table).query(...clauses);
      return database.read(() => query.fetch());
    },
    reconnectSocket: () => app.socket.disconnect().connect(),
    restartApp() {
      stopApp();
      app = launchApp();
    },
  };
}
