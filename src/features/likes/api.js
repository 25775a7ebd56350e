import { useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { usePagedList } from '../../services/http/usePagedList.js';
import { useMemberRemovalListener } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useAccount } from '../account/api.js';
import { useSwipeState } from '../discovery/store/swipeStore.js';

function mergePages(pages, { isPremium, swipedUserIds }) {
  const loadedProfiles = pages.flatMap(page => page.profiles);
  const profiles = loadedProfiles.filter(profile => !swipedUserIds.has(profile.userId));
  const swipedCount = loadedProfiles.length - profiles.length;
  const hasEveryProfile = isPremium && pages.at(-1).nextCursor === null;
  return {
    likeCount: hasEveryProfile ? profiles.length : pages[0].likeCount - swipedCount,
    profiles,
  };
}

/** The paged query of GET /likes in the order `sort`, as `{likeCount, profiles}`. A swipe changes both. */
export function useLikesQuery(sort) {
  const queryClient = useQueryClient();
  const isPremium = useAccount(account => account.user.isPremium);
  const swipedUserIds = useSwipeState(state => state.swipedUserIds);
  const queryKey = [...QUERY_KEYS.likes, { isPremium, sort }];

  useMemberRemovalListener(() => reloadQuery(queryClient, queryKey));

  return usePagedList({
    queryKey,
    path: `/likes?sort=${sort}`,
    select: ({ pages }) => mergePages(pages, { isPremium, swipedUserIds }),
    // The profiles leave the cache as soon as Premium lapses.
    gcTime: 0,
  });
}

export function useLikeCount() {
  return useLikesQuery('newest').data?.likeCount ?? 0;
}
