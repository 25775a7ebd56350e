import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { isAccessTokenExpired } from '../session/tokenExpiry.js';

const RECONNECTION_DELAY_MS = 3000;
// An accepted handshake is how the app learns that a suspension has ended.
const SUSPENSION_CHECK_INTERVAL_MS = 60_000;

/** Creates the socket of the signed-in account. It connects once `maintainConnection` is called. */
export function createSocketClient(apiUrl, session) {
  let sentCredentials = null;
  let isMaintained = false;
  let reconnectionTimer;

  // Socket.IO would read the path of apiUrl as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // A callback, so that each connection attempt sends the current token.
    auth(sendAuth) {
      sentCredentials = session.getCredentials();
      sendAuth({ token: sentCredentials?.accessToken, appVersion: session.appVersion });
    },
  });

  function updateConnection() {
    clearTimeout(reconnectionTimer);
    if (!(isMaintained && onlineManager.isOnline() && focusManager.isFocused())) {
      socket.disconnect();
    } else if (!socket.active) {
      openConnection();
    }
  }

  function openConnection() {
    if (isAccessTokenExpired(session.getCredentials())) {
      refreshAndReconnect(session.getCredentials());
    } else {
      socket.connect();
    }
  }

  function refreshAndReconnect(staleCredentials) {
    session
      .refreshCredentials(staleCredentials)
      .then(updateConnection, () => scheduleReconnection());
  }

  function scheduleReconnection(delayMs = RECONNECTION_DELAY_MS) {
    if (isMaintained) {
      reconnectionTimer = setTimeout(updateConnection, delayMs);
    }
  }

  // Socket.IO retries transport failures itself, but stops when the server refuses the handshake.
  socket.on('connect_error', error => {
    const errorCode = error.data?.error.code;
    if (errorCode === 'unauthorized') {
      refreshAndReconnect(sentCredentials);
    } else if (errorCode === 'app_update_required') {
      // The next return to the foreground or the network repeats the handshake.
      session.setUpdateRequired(true);
    } else if (errorCode === 'account_suspended') {
      scheduleReconnection(SUSPENSION_CHECK_INTERVAL_MS);
    } else if (errorCode) {
      scheduleReconnection();
    }
  });

  // The server closes a socket whose token expired or whose session ended. The next handshake
  // then leads to a refresh or to Sign-in.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      updateConnection();
    }
  });

  /** Stays connected while online and in the foreground. Returns a function that disconnects. */
  function maintainConnection() {
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    const unsubscribeFromAppState = focusManager.subscribe(updateConnection);
    isMaintained = true;
    updateConnection();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      isMaintained = false;
      updateConnection();
    };
  }

  return { socket, maintainConnection };
}
