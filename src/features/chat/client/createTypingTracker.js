import { createStore } from 'zustand/vanilla';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const TYPING_REPEAT_INTERVAL_MS = 2500;
// typing:stop never arrives from a phone that disconnects, so typing:start also expires.
const TYPING_TIMEOUT_MS = 5000;

/** Sends this member's typing state, and keeps the other members' in `store`, by match id. */
export function createTypingTracker(socket) {
  const store = createStore(() => ({}));
  const expiryTimers = new Map();
  const lastStartTimes = new Map();

  function receiveTypingStop({ matchId }) {
    clearTimeout(expiryTimers.get(matchId));
    expiryTimers.delete(matchId);
    store.setState({ [matchId]: false });
  }

  return {
    store,
    receiveTypingStop,

    receiveTypingStart({ matchId }) {
      clearTimeout(expiryTimers.get(matchId));
      const timer = setTimeout(() => receiveTypingStop({ matchId }), TYPING_TIMEOUT_MS);
      expiryTimers.set(matchId, timer);
      store.setState({ [matchId]: true });
    },

    clearIndicators() {
      for (const matchId of expiryTimers.keys()) {
        receiveTypingStop({ matchId });
      }
    },

    /** Call it on each keystroke. It sends at most one event in TYPING_REPEAT_INTERVAL_MS. */
    sendTypingStart(matchId) {
      const elapsedMs = Date.now() - (lastStartTimes.get(matchId) ?? 0);
      if (socket.connected && elapsedMs >= TYPING_REPEAT_INTERVAL_MS) {
        lastStartTimes.set(matchId, Date.now());
        socket.emit(SOCKET_EVENTS.typingStart, { matchId });
      }
    },

    sendTypingStop(matchId) {
      const wasTyping = lastStartTimes.delete(matchId);
      if (wasTyping && socket.connected) {
        socket.emit(SOCKET_EVENTS.typingStop, { matchId });
      }
    },
  };
}
