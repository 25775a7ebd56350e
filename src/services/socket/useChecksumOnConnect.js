import { useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../http/reloadQuery.js';
import { useAccountScope } from '../session/AccountScope.jsx';
import { useSocketEvent } from './useSocketEvent.js';
import { computeChecksum } from '@wiama/common/checksums.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

// Without cancelRefetch, the refetch of a fetching query joins its request.
function waitForPendingRequest(queryClient, queryKey) {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/**
 * No event reports a change that precedes the socket's connection. At each one, this reloads
 * `queryKey` if its data lacks the server's checksum of `resource`.
 */
export function useChecksumOnConnect(queryKey, resource) {
  const { socket } = useAccountScope();
  const queryClient = useQueryClient();

  // An error ack has no checksum, so it causes a reload too.
  async function reloadIfChanged({ checksum }) {
    await waitForPendingRequest(queryClient, queryKey);
    if (checksum !== computeChecksum(queryClient.getQueryData(queryKey) ?? null)) {
      await reloadQuery(queryClient, queryKey);
    }
  }

  useSocketEvent('connect', () => {
    socket.emit(SOCKET_EVENTS.checksumGet, { resource }, reloadIfChanged);
  });
}
