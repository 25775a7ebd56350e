import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchIfFound } from '../../services/http/fetchIfFound.js';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useChecksumOnConnect } from '../../services/socket/useChecksumOnConnect.js';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const SHARED_CHATS_KEY = ['sharedChats'];
// Shared chats are never persisted, and are evicted when their screen unmounts.
const NO_CACHE_OPTIONS = { staleTime: 0, gcTime: 0 };

export function useSharedChats() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  useChecksumOnConnect(SHARED_CHATS_KEY, 'sharedChats');
  useSocketEvent(SOCKET_EVENTS.guardianChanged, () => reloadQuery(queryClient, SHARED_CHATS_KEY));
  return useQuery({
    ...NO_CACHE_OPTIONS,
    queryKey: SHARED_CHATS_KEY,
    queryFn: async () => (await httpClient.get('/guardian/chats')).data.chats,
  });
}

function joinPages({ pages }) {
  return pages.includes(null)
    ? null
    : { chat: pages[0].chat, messages: pages.flatMap(page => [...page.messages].reverse()) };
}

/** Its `data` is `{chat, messages}` with the newest message first, or null once access has ended. */
export function useSharedChat(matchId) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['sharedMessages', matchId];
  useSocketEvent('connect', () => reloadQuery(queryClient, queryKey));
  useSocketEvent(SOCKET_EVENTS.guardianChanged, change => {
    if (change.matchId === matchId) {
      reloadQuery(queryClient, queryKey);
    }
  });
  return useInfiniteQuery({
    ...NO_CACHE_OPTIONS,
    queryKey,
    // A null page replaces the cached messages, which an error would keep.
    queryFn: ({ pageParam: beforeSequence }) =>
      fetchIfFound(httpClient, `/guardian/chats/${matchId}/messages`, { beforeSequence }),
    initialPageParam: null,
    getNextPageParam: page => (page?.hasMore ? page.messages[0].sequence : null),
    select: joinPages,
  });
}

/** Moves the guardian's own position in `chat` up to `upToSequence`. */
export function useReadPosition({ matchId, readSequence }, upToSequence) {
  const { httpClient } = useServices();
  useAutomaticMutation({
    mutationFn: sequence =>
      httpClient.put(`/guardian/chats/${matchId}/read`, { upToSequence: sequence }),
    variables: upToSequence,
    isEnabled: upToSequence > readSequence,
  });
}
