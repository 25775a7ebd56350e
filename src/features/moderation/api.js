import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { usePagedList } from '../../services/http/usePagedList.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const CLOSED_ITEM_CODES = ['already_decided', 'not_found', 'self_review_forbidden'];

// A claim never reloads by itself, which could replace the item just before a tap on Approve.
const NO_REFETCH_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** The counts of the four queues, loaded once for each `claimIndex`. */
export function useQueueCounts(claimIndex) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['moderation', 'counts', claimIndex],
    queryFn: async () => (await httpClient.get('/moderation/counts')).data,
    placeholderData: keepPreviousData,
    ...NO_REFETCH_OPTIONS,
  });
}

/**
 * `{items, claimIndex}` of one member, claimed once for each `claimIndex`. It is a query, because
 * repeating a claim only renews its lease.
 * @param {boolean} request.keepsPreviousItems Keeps the last claim's data until this one has loaded.
 */
export function useClaim({ queue, claimIndex, skippedUserIds, currentUserId, keepsPreviousItems }) {
  const { httpClient } = useServices();
  const body = { skippedUserIds, currentUserId };
  return useQuery({
    queryKey: ['moderation', 'claims', queue, claimIndex, body],
    async queryFn() {
      const { data } = await httpClient.post(`/moderation/${queue}/claim`, body);
      return { items: data.items, claimIndex };
    },
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    ...NO_REFETCH_OPTIONS,
  });
}

/** A failure needs no message, since the lease also expires. */
export function useReleaseLease() {
  const { httpClient } = useServices();
  return useMutation({ mutationFn: () => httpClient.delete('/moderation/lease') });
}

/**
 * The mutation of `{decision, reason, note, rejectedFields}` on `item`. It calls `onClosed` with the
 * decision, or with null if the item could no longer be decided.
 */
export function useDecideItem(item, onClosed) {
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: fields => httpClient.post(`/moderation/${item.queue}/${item.id}/decision`, fields),
    onSuccess: (_response, { decision }) => onClosed(decision),
    onError(error) {
      if (CLOSED_ITEM_CODES.includes(error.code)) {
        onClosed(null);
      }
    },
  });
}

export function useOwnDecisions() {
  const queryClient = useQueryClient();
  const queryKey = ['moderation', 'ownDecisions'];
  useSocketEvent(SOCKET_EVENTS.accountChanged, () => reloadQuery(queryClient, queryKey));
  return usePagedList({
    queryKey,
    path: '/me/moderation-decisions',
    listKey: 'decisions',
    gcTime: 0,
  });
}
