import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { usePagedList } from '../../services/http/usePagedList.js';
import { emitMemberRemoval } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const PAST_MATCHES_KEY = ['pastMatches'];

export function useBlocks() {
  return usePagedList({
    queryKey: QUERY_KEYS.blocks,
    path: '/blocks',
    listKey: 'blocks',
    gcTime: 0,
  });
}

export function usePastMatches() {
  return usePagedList({
    queryKey: PAST_MATCHES_KEY,
    path: '/me/past-matches',
    listKey: 'pastMatches',
    gcTime: 0,
  });
}

/** `onSuccess(report)` runs even if the socket's member:hidden has already closed the screen. */
export function useReportMember({ hidesMember, onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async fields => (await httpClient.post('/reports', fields)).data,
    onSuccess(report, { targetUserId }) {
      if (hidesMember) {
        emitMemberRemoval(targetUserId);
        queryClient.invalidateQueries({ queryKey: PAST_MATCHES_KEY });
      }
      onSuccess(report);
    },
  });
}

export function useAddReportNote(reportId) {
  const { httpClient } = useServices();
  return useApiMutation({ mutationFn: fields => httpClient.patch(`/reports/${reportId}`, fields) });
}

export function useBlockMember({ onSuccess }) {
  const { httpClient } = useServices();
  const mutation = useApiMutation({
    mutationFn: blockedId => httpClient.post('/blocks', { blockedId }),
    onSuccess(_response, blockedId) {
      emitMemberRemoval(blockedId);
      onSuccess();
    },
  });

  // The event confirms a block whose response is lost.
  useSocketEvent(SOCKET_EVENTS.memberHidden, ({ userId }) => {
    if (userId === mutation.variables) {
      mutation.markCallStored();
    }
  });

  return mutation;
}

export function useUnblockMember({ onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  function reloadLists() {
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.discovery });
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.likes });
    return queryClient.invalidateQueries({ queryKey: QUERY_KEYS.blocks });
  }

  return useApiMutation({
    mutationFn: blockedId => httpClient.delete(`/blocks/${blockedId}`),
    onSuccess: () => reloadLists().then(onSuccess),
    onError() {
      // The response may have been lost, and no socket event reports an unblock.
      reloadLists();
    },
  });
}
