import { useEffect, useEffectEvent } from 'react';
import { useSocketEvent } from './socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const listeners = new Set();

/**
 * Tells every feature to drop what it shows of `userId`, without waiting for the socket. Call it
 * after an unmatch, block or report, and when a synchronisation finds that a match has ended.
 */
export function emitMemberRemoval(userId) {
  listeners.forEach(listener => listener(userId));
}

/** Calls `listener(userId)` for each removal, local or from the server. One can arrive twice. */
export function useMemberRemovalListener(listener) {
  useSocketEvent(SOCKET_EVENTS.matchEnded, ({ userId }) => listener(userId));
  useSocketEvent(SOCKET_EVENTS.memberHidden, ({ userId }) => listener(userId));

  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const handleRemoval = userId => callListener(userId);
    listeners.add(handleRemoval);
    return () => {
      listeners.delete(handleRemoval);
    };
  }, []);
}
