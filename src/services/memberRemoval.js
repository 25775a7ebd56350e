import { useEffect, useEffectEvent } from 'react';
import { useSocketEvent } from './socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const listeners = new Set();

/**
 * Tells every feature to drop what it shows of `userId`, without waiting for the socket. Call it
 * after an unmatch, block or report, and when a synchronisation finds that a match has ended.
 */
export function emitMemberRemoval(userId, cause = { isOwnAction: true }) {
  listeners.forEach(listener => listener(userId, cause));
}

/**
 * Calls `listener(userId, {isOwnAction})` for each removal, local or from the server. One can arrive
 * twice. `isOwnAction` is false unless the signed-in member is known to have caused it.
 */
export function useMemberRemovalListener(listener) {
  useSocketEvent(SOCKET_EVENTS.matchEnded, ({ userId }) =>
    listener(userId, { isOwnAction: false }),
  );
  useSocketEvent(SOCKET_EVENTS.memberHidden, ({ userId }) =>
    listener(userId, { isOwnAction: true }),
  );

  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const handleRemoval = (userId, cause) => callListener(userId, cause);
    listeners.add(handleRemoval);
    return () => {
      listeners.delete(handleRemoval);
    };
  }, []);
}
