import { removeCachedRows, usePagedList } from '../../services/http/usePagedList.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';

/** Removes the card of `userId` from the pages that Discover has loaded. */
export async function removeCandidate(queryClient, userId) {
  const queryKey = QUERY_KEYS.discovery;
  // A page request in flight would write the earlier pages back.
  if (queryClient.getQueryData(queryKey)) {
    await queryClient.cancelQueries({ queryKey });
  }
  removeCachedRows(queryClient, { queryKey, listKey: 'profiles' }, row => row.userId === userId);
}

// A member whose score changes between two requests can be on both pages.
function listUniqueProfiles({ pages }) {
  const profiles = pages.flatMap(page => page.profiles);
  return [...new Map(profiles.map(profile => [profile.userId, profile])).values()];
}

/** The query of GET /discovery. It never goes stale, so no refetch reorders the cards. */
export function useDiscoveryQuery() {
  return usePagedList({
    queryKey: QUERY_KEYS.discovery,
    path: '/discovery',
    select: listUniqueProfiles,
    staleTime: Infinity,
  });
}

/** Returns whether a loaded page of Liked you holds the profile of `userId`. */
export function isLikeLoaded(queryClient, userId) {
  return queryClient
    .getQueriesData({ queryKey: QUERY_KEYS.likes })
    .flatMap(([, likes]) => (likes ? listUniqueProfiles(likes) : []))
    .some(profile => profile.userId === userId);
}

export async function postSwipe(httpClient, { profile, action }) {
  return (await httpClient.post('/swipes', { toUser: profile.userId, action })).data;
}
