import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useChecksumOnConnect } from '../../services/socket/useChecksumOnConnect.js';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const SHARED_CHATS_KEY = ['sharedChats'];
// What a guardian reads is never persisted, and leaves the memory with its screen.
const UNCACHED = { staleTime: 0, gcTime: 0 };

export function useSharedChats() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  useChecksumOnConnect(SHARED_CHATS_KEY, 'sharedChats');
  useSocketEvent(SOCKET_EVENTS.guardianChanged, () => reloadQuery(queryClient, SHARED_CHATS_KEY));
  return useQuery({
    ...UNCACHED,
    queryKey: SHARED_CHATS_KEY,
    queryFn: async () => (await httpClient.get('/guardian/chats')).data.chats,
  });
}

async function fetchPage(httpClient, matchId, beforeSequence) {
  try {
    const params = { beforeSequence };
    return (await httpClient.get(`/guardian/chats/${matchId}/messages`, { params })).data;
  } catch (error) {
    // As a result, unlike an error, it replaces the messages in the cache.
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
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
    ...UNCACHED,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(httpClient, matchId, pageParam),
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
