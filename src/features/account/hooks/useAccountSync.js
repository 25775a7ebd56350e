import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { reloadAccount } from '../api.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/** Reloads the cached account when it changes on the server, or may have changed unnoticed. */
export function useAccountSync() {
  const queryClient = useQueryClient();
  useEffect(() => {
    reloadAccount(queryClient);
  }, [queryClient]);
  useSocketEvent('connect', () => reloadAccount(queryClient));
  useSocketEvent(SOCKET_EVENTS.accountChanged, () => reloadAccount(queryClient));
}
