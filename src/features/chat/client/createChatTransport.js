import { RequestError } from '../../../services/http/RequestError.js';
import { MAX_MATCH_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

/** Creates the chat's calls to the server. Each rejects with a RequestError. */
export function createChatTransport({ httpClient, socket, ackTimeoutMs }) {
  async function waitForAck(eventName, payload) {
    // Socket.IO would buffer the event and send it ahead of the pending queue on reconnection.
    if (!socket.connected) {
      throw new RequestError({
        code: 'network_error',
        message: `Cannot emit ${eventName}: socket.connected is false`,
      });
    }
    try {
      return await socket.timeout(ackTimeoutMs).emitWithAck(eventName, payload);
    } catch (error) {
      // A half-open connection stays `connected` until the ping timeout, up to 45 seconds later.
      if (socket.connected) {
        socket.disconnect().connect();
      }
      throw new RequestError({ code: 'timeout', message: `${eventName}: ${error.message}` });
    }
  }

  return {
    /** Sends a socket event and resolves to its ack. */
    async sendEvent(eventName, payload) {
      const ack = await waitForAck(eventName, payload);
      if (ack.error) {
        throw new RequestError(ack.error);
      }
      return ack;
    },

    async fetchAllMatches() {
      const matches = [];
      let cursor;
      do {
        const params = { cursor, limit: MAX_MATCH_PAGE_SIZE };
        const { data } = await httpClient.get('/matches', { params });
        matches.push(...data.matches);
        cursor = data.nextCursor;
      } while (cursor);
      return matches;
    },

    /** `params` holds `beforeSequence` or `afterVersion`. */
    async fetchMessages(matchId, params) {
      return (await httpClient.get(`/matches/${matchId}/messages`, { params })).data;
    },
  };
}
