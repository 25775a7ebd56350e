// Updates of the cached pages of Discover, Liked you and Your choices.
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { removeCachedRows, updateCachedRows } from '../../services/http/usePagedList.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { SWIPE_HISTORY_KEY } from './api.js';
import { MAX_CANDIDATE_STATUS_COUNT } from '@wiama/common/limits.js';

function listCachedProfiles(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.profiles);
}

/** Returns whether a list under `queryKey` had the profile of `userId`. */
function removeCachedProfile(queryClient, queryKey, userId) {
  const isRemoved = profile => profile.userId === userId;
  const isCached = listCachedProfiles(queryClient, queryKey).some(isRemoved);
  if (isCached) {
    removeCachedRows(queryClient, { queryKey, listKey: 'profiles' }, isRemoved);
  }
  return isCached;
}

// Without a tile there is no reload: a count that fell would show a free member whose like it was.
function removeLikeTile(queryClient, userId) {
  if (removeCachedProfile(queryClient, QUERY_KEYS.likes, userId)) {
    reloadQuery(queryClient, QUERY_KEYS.likes);
  }
}

/** Removes a member who is no longer available. A later load can list them again. */
export function removeFromProfileLists(queryClient, userId) {
  removeCachedProfile(queryClient, QUERY_KEYS.discovery, userId);
  removeCachedProfile(queryClient, SWIPE_HISTORY_KEY, userId);
  removeLikeTile(queryClient, userId);
}

/** Applies a swipe that the server has stored to Liked you and Your choices. */
export function applyStoredSwipe(queryClient, { userId, action }) {
  const otherListKey = [...SWIPE_HISTORY_KEY, action === 'pass' ? 'like' : 'pass'];
  removeCachedProfile(queryClient, otherListKey, userId);
  reloadQuery(queryClient, SWIPE_HISTORY_KEY);
  removeLikeTile(queryClient, userId);
}

/**
 * Updates the Super Like star of each loaded card that is not in `swipedUserIds`, and removes those
 * that are no longer candidates. Unlike a reload, it keeps the order of the cards.
 */
export async function refreshCandidateStatuses({ httpClient, queryClient }, swipedUserIds) {
  const checkedProfiles = listCachedProfiles(queryClient, QUERY_KEYS.discovery)
    .filter(profile => !swipedUserIds.has(profile.userId))
    .slice(0, MAX_CANDIDATE_STATUS_COUNT);
  const userIds = checkedProfiles.map(profile => profile.userId);
  if (userIds.length === 0) {
    return;
  }

  const { candidates } = (await httpClient.post('/discovery/status', { userIds })).data;
  const findStatus = ({ userId }) => candidates.find(candidate => candidate.userId === userId);
  const hasChanged = profile =>
    findStatus(profile)?.hasSuperLikedViewer !== profile.hasSuperLikedViewer;
  if (checkedProfiles.some(hasChanged)) {
    updateCachedRows(
      queryClient,
      { queryKey: QUERY_KEYS.discovery, listKey: 'profiles' },
      profiles =>
        profiles
          .filter(profile => findStatus(profile) || !userIds.includes(profile.userId))
          .map(profile => ({ ...profile, ...findStatus(profile) })),
    );
  }
}
