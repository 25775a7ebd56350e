import pLimit from 'p-limit';
import { ApiError, convertToApiError } from '../http/ApiError.js';
import { requireSupportedAppVersion } from '../http/appVersion.js';
import { validateInput } from '../http/validateInput.js';

// Twice the sessions of a member, because a phone that changes network leaves a socket to time out.
const MAX_SOCKET_COUNT_PER_MEMBER = 20;

/** Runs `handler` after the socket's earlier events in `eventQueue`, and resolves to the ack. */
async function processEvent(context, { userId, eventQueue }, handler, payload) {
  try {
    await context.rateLimiter.consumeLimit('socketEvent', userId);
    if (!handler) {
      throw new ApiError('not_found', 'eventName has no handler');
    }
    const input = validateInput(handler.schema, payload);
    return (await eventQueue(() => handler.handleEvent(context, userId, input))) ?? {};
  } catch (error) {
    return { error: convertToApiError(error, context.logger).toJSON() };
  }
}

/**
 * Authenticates each socket and dispatches its events.
 * @param {object[]} options.eventHandlers `{eventName, schema, handleEvent(context, userId, input)}`
 *   for each event. The handler's result, or the error that it throws, becomes the ack.
 * @param {Function} options.handleConnection Called with `(context, socket)` for each new socket.
 */
export function acceptSockets(context, options) {
  const { authenticateAccessToken, eventHandlers, handleConnection } = options;
  const { clock, logger, realtime } = context;

  realtime.socketServer.use(async (socket, next) => {
    try {
      requireSupportedAppVersion(context.config, socket.handshake.auth.appVersion);
      const { user, sessionId, expiresAt } = await authenticateAccessToken(
        context,
        socket.handshake.auth.token,
      );
      if (user.status === 'suspended') {
        throw new ApiError('account_suspended', `User ${user.id} has status suspended`);
      }
      if (realtime.countLocalSockets(user.id) >= MAX_SOCKET_COUNT_PER_MEMBER) {
        throw new ApiError(
          'rate_limit_exceeded',
          `User ${user.id} already has ${MAX_SOCKET_COUNT_PER_MEMBER} sockets`,
        );
      }
      socket.data = { userId: user.id, sessionId, expiresAt };
      next();
    } catch (error) {
      const apiError = convertToApiError(error, logger);
      // Socket.IO sends the `data` of a middleware error to the client.
      next(Object.assign(new Error(apiError.message), { data: { error: apiError.toJSON() } }));
    }
  });

  realtime.socketServer.on('connection', socket => {
    realtime.joinRooms(socket, socket.data);

    // A socket lasts no longer than its access token. The app refreshes and reconnects.
    const tokenLifetimeMs = socket.data.expiresAt - clock.now();
    const expiryTimer = setTimeout(() => socket.disconnect(true), tokenLifetimeMs);
    socket.on('disconnect', () => clearTimeout(expiryTimer));

    // A socket's events run one at a time, in the order of their arrival.
    const sender = { userId: socket.data.userId, eventQueue: pLimit(1) };
    socket.onAny(async (eventName, ...eventArguments) => {
      const sendAck = typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : null;
      const handler = eventHandlers.find(candidate => candidate.eventName === eventName);
      const ack = await processEvent(context, sender, handler, eventArguments[0]);
      // The ack follows the handler's events, which emitToUsers publishes with setImmediate.
      setImmediate(() => sendAck?.(ack));
    });

    handleConnection(context, socket).catch(error => {
      logger.error({ err: error }, 'Socket connection handler failed');
    });
  });
}
