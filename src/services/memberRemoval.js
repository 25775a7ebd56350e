import { useEffect, useEffectEvent } from 'react';
import { useAccountScope } from './session/AccountScope.jsx';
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
 * @returns {Function} Ends the subscription.
 */
export function subscribeToMemberRemovals(socket, listener) {
  const handleMatchEnded = ({ userId }) => listener(userId, { isOwnAction: false });
  const handleMemberHidden = ({ userId }) => listener(userId, { isOwnAction: true });
  socket.on(SOCKET_EVENTS.matchEnded, handleMatchEnded);
  socket.on(SOCKET_EVENTS.memberHidden, handleMemberHidden);
  listeners.add(listener);
  return () => {
    socket.off(SOCKET_EVENTS.matchEnded, handleMatchEnded);
    socket.off(SOCKET_EVENTS.memberHidden, handleMemberHidden);
    listeners.delete(listener);
  };
}

/** Subscribes the latest `listener` to member removals while the component is mounted. */
export function useMemberRemovalListener(listener) {
  const { socket } = useAccountScope();
  const callListener = useEffectEvent(listener);
  useEffect(
    () => subscribeToMemberRemovals(socket, (userId, cause) => callListener(userId, cause)),
    [socket],
  );
}
