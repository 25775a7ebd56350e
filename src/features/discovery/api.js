import { useQuery } from '@tanstack/react-query';
import { removeCachedRows, usePagedList } from '../../services/http/usePagedList.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';

export function getProfileQueryKey(userId) {
  return [...QUERY_KEYS.profiles, userId];
}

/** Removes the card of `userId` from the pages that Discover has loaded. */
export async function removeCandidate(queryClient, userId) {
  const queryKey = QUERY_KEYS.discovery;
  // A page request in flight would write the earlier pages back.
  if (queryClient.getQueryData(queryKey)) {
    await queryClient.cancelQueries({ queryKey });
  }
  removeCachedRows(queryClient, { queryKey, listKey: 'profiles' }, row => row.userId === userId);
}

async function fetchProfile(httpClient, queryClient, userId) {
  try {
    return (await httpClient.get(`/profiles/${userId}`)).data;
  } catch (error) {
    if (error.code === 'not_found') {
      await removeCandidate(queryClient, userId);
    }
    throw error;
  }
}

/**
 * The query of GET /profiles/:userId. A cached profile is shown while it is checked again. If the
 * server no longer shows it, `isUnavailable` is true and there is no `data`.
 */
export function useProfile(userId) {
  const { httpClient } = useServices();
  const { data, error, isError, isFetching, refetch } = useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: ({ client }) => fetchProfile(httpClient, client, userId),
    refetchOnMount: 'always',
  });
  const isUnavailable = error?.code === 'not_found';
  return {
    data: isUnavailable ? undefined : data,
    isUnavailable,
    error,
    isError,
    isFetching,
    refetch,
  };
}

// A member whose score changes between two requests can be on both pages.
function listUniqueProfiles({ pages }) {
  const profiles = pages.flatMap(page => page.profiles);
  return [...new Map(profiles.map(profile => [profile.userId, profile])).values()];
}

/** The query of GET /discovery. It never goes stale, so no card moves under the member's finger. */
export function useDiscoveryQuery() {
  return usePagedList({
    queryKey: QUERY_KEYS.discovery,
    path: '/discovery',
    select: listUniqueProfiles,
    staleTime: Infinity,
  });
}

export async function postSwipe(httpClient, { profile, action }) {
  return (await httpClient.post('/swipes', { toUser: profile.userId, action })).data;
}
