import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { removeCachedRows, usePagedList } from '../../services/http/usePagedList.js';
import { useServices } from '../../services/ServicesProvider.jsx';

const COUNTS_KEY = ['moderation', 'counts'];
const SUSPENSIONS_KEY = ['moderation', 'suspensions'];
const CLOSED_ITEM_CODES = ['already_decided', 'not_found'];

const getQueueKey = queue => ['moderation', 'queues', queue];

export function useQueueCounts() {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: COUNTS_KEY,
    queryFn: async () => (await httpClient.get('/moderation/counts')).data,
    gcTime: 0,
  });
}

/** A queue never reloads by itself, which could replace the item just before a tap on Approve. */
export function useQueueItems(queue) {
  return usePagedList({
    queryKey: getQueueKey(queue),
    path: `/moderation/${queue}`,
    listKey: 'items',
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns a function that reloads the counts, and `queue` from its first page. */
export function useQueueReloader() {
  const queryClient = useQueryClient();
  return queue => {
    queryClient.resetQueries({ queryKey: getQueueKey(queue) });
    queryClient.invalidateQueries({ queryKey: COUNTS_KEY });
  };
}

/** The mutation of `{decision, reason, note}` on `item`. It removes the item from the queue. */
export function useDecideItem(queue, item) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getQueueKey(queue);

  function removeItems(isClosed) {
    removeCachedRows(queryClient, { queryKey, listKey: 'items' }, isClosed);
    if (queryClient.getQueryData(queryKey)?.pages.every(page => page.items.length === 0)) {
      queryClient.resetQueries({ queryKey });
    }
    queryClient.invalidateQueries({ queryKey: COUNTS_KEY });
  }

  return useApiMutation({
    mutationFn: fields => httpClient.post(`/moderation/${queue}/${item.id}/decision`, fields),
    onSuccess(_response, { decision }) {
      // Of a suspended member's items, only reports stay queued.
      const removesMember = decision === 'suspend' && queue !== 'reports';
      removeItems(({ id, userId }) => (removesMember ? userId === item.userId : id === item.id));
    },
    onError(error) {
      if (CLOSED_ITEM_CODES.includes(error.code)) {
        removeItems(({ id }) => id === item.id);
      }
    },
  });
}

export function useSuspensions() {
  return usePagedList({
    queryKey: SUSPENSIONS_KEY,
    path: '/moderation/suspensions',
    listKey: 'suspensions',
    gcTime: 0,
  });
}

export function useReinstateMember({ onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: userId => httpClient.delete(`/moderation/suspensions/${userId}`),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: ['moderation'] });
      onSuccess();
    },
  });
}
