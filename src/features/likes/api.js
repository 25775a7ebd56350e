import { useQueryClient } from '@tanstack/react-query';
import { removeCachedRows, usePagedList } from '../../services/http/usePagedList.js';
import { useMemberRemovalListener } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useAccount } from '../account/api.js';

function mergePages({ pages }) {
  return { likeCount: pages[0].likeCount, profiles: pages.flatMap(page => page.profiles) };
}

/** The paged query of GET /likes, as `{likeCount, profiles}`. A removed member leaves it at once. */
export function useLikesQuery() {
  const queryClient = useQueryClient();
  const isPremium = useAccount(account => account.user.isPremium);
  const queryKey = [...QUERY_KEYS.likes, { isPremium }];

  useMemberRemovalListener(userId => {
    removeCachedRows(queryClient, { queryKey, listKey: 'profiles' }, row => row.userId === userId);
    queryClient.invalidateQueries({ queryKey });
  });

  return usePagedList({
    queryKey,
    path: '/likes',
    select: mergePages,
    // The profiles leave the cache as soon as Premium lapses.
    gcTime: 0,
  });
}

export function useLikeCount() {
  return useLikesQuery().data?.likeCount ?? 0;
}
