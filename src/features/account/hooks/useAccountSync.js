import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useChecksumOnConnect } from '../../../services/socket/useChecksumOnConnect.js';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { reloadAccount, useAccountQuery } from '../api.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/** Loads the account at launch, even if it is cached, and again when it changes on the server. */
export function useAccountSync() {
  const queryClient = useQueryClient();
  useAccountQuery(Boolean, { refetchOnMount: 'always' });
  useChecksumOnConnect(QUERY_KEYS.account, 'account');
  useSocketEvent(SOCKET_EVENTS.accountChanged, () => reloadAccount(queryClient));
}
