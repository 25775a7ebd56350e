import { useQueryClient } from '@tanstack/react-query';
import { useEventConfirmation, useQueryConfirmation } from '../../services/http/confirmations.js';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { usePagedList } from '../../services/http/usePagedList.js';
import { emitMemberRemoval } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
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

function isMemberHidden(eventName, payload, userId) {
  return eventName === SOCKET_EVENTS.memberHidden && payload.userId === userId;
}

/**
 * `onSuccess(report)` runs even if the socket's member:hidden has already closed the screen.
 * `report` is null if only that event arrived.
 */
export function useReportMember({ hidesMember, onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async fields => (await httpClient.post('/reports', fields)).data,
    subscribeToConfirmation: useEventConfirmation(
      (eventName, payload, { targetUserId }) =>
        isMemberHidden(eventName, payload, targetUserId) && payload.cause === 'report',
    ),
    onSuccess(report, { targetUserId }) {
      if (hidesMember) {
        emitMemberRemoval(targetUserId);
        reloadQuery(queryClient, PAST_MATCHES_KEY);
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
  return useApiMutation({
    mutationFn: blockedId => httpClient.post('/blocks', { blockedId }),
    subscribeToConfirmation: useEventConfirmation(isMemberHidden),
    onSuccess(_response, blockedId) {
      emitMemberRemoval(blockedId);
      onSuccess();
    },
  });
}

export function useUnblockMember({ onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  function reloadLists() {
    reloadQuery(queryClient, QUERY_KEYS.discovery);
    reloadQuery(queryClient, QUERY_KEYS.likes);
    return reloadQuery(queryClient, QUERY_KEYS.blocks);
  }

  return useApiMutation({
    mutationFn: blockedId => httpClient.delete(`/blocks/${blockedId}`),
    subscribeToConfirmation: useQueryConfirmation(QUERY_KEYS.blocks, ({ pages }, blockedId) =>
      pages.flatMap(page => page.blocks).every(block => block.blockedId !== blockedId),
    ),
    onSuccess: () => reloadLists().then(onSuccess),
    onError() {
      // The response may have been lost, and no socket event reports an unblock.
      reloadLists();
    },
  });
}
