import { Server } from 'socket.io';

/** Creates the fake Socket.IO server. It replays scripted events and acks, and holds no rules. */
export function createFakeSocketServer(httpServer) {
  const socketServer = new Server(httpServer, { serveClient: false });
  const acks = new Map();
  const receivedEvents = [];
  let getHandshakeError = () => null;

  socketServer.use((socket, next) => {
    const errorBody = getHandshakeError(socket.handshake.auth.token);
    next(
      errorBody
        ? Object.assign(new Error(`Scripted handshake error ${errorBody.error.code}`), {
            data: errorBody,
          })
        : undefined,
    );
  });

  socketServer.on('connection', socket => {
    socket.onAny(async (eventName, payload, sendAck) => {
      receivedEvents.push({ eventName, payload });
      const script = acks.get(eventName) ?? {};
      const ack = typeof script === 'function' ? await script(payload) : script;
      sendAck?.(ack);
    });
  });

  return {
    emitEvent: (eventName, payload) => socketServer.emit(eventName, payload),
    /** Scripts the ack of `eventName` with a value or with a function of the payload. */
    setAck: (eventName, script) => acks.set(eventName, script),
    /** `script(token)` returns an error body to refuse a handshake, or null to accept it. */
    setHandshakeError(script) {
      getHandshakeError = script;
    },
    /** Returns the payload of each `eventName` that the app has sent. */
    getPayloads: eventName =>
      receivedEvents.filter(event => event.eventName === eventName).map(event => event.payload),
    getConnectionCount: () => socketServer.sockets.sockets.size,
    disconnectSockets: () => socketServer.disconnectSockets(true),
    /** Closes the transports, as a server restart does. */
    dropConnections: () => socketServer.sockets.sockets.forEach(socket => socket.conn.close()),
    close: () => socketServer.close(),
  };
}
