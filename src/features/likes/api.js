import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberRemovalListener } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccount } from '../account/api.js';

function mergePages({ pages }) {
  return { likeCount: pages[0].likeCount, profiles: pages.flatMap(page => page.profiles) };
}

function removeProfile(likes, userId) {
  const pages = likes.pages.map(page => ({
    ...page,
    profiles: page.profiles.filter(profile => profile.userId !== userId),
  }));
  return { ...likes, pages };
}

/** The paged query of GET /likes, as `{likeCount, profiles}`. A removed member leaves it at once. */
export function useLikesQuery() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const isPremium = useAccount(account => account.user.isPremium);
  const queryKey = [...QUERY_KEYS.likes, { isPremium }];

  useMemberRemovalListener(userId => {
    queryClient.setQueryData(queryKey, likes => likes && removeProfile(likes, userId));
    queryClient.invalidateQueries({ queryKey });
  });

  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await httpClient.get('/likes', { params: { cursor } })).data,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    // The profiles leave the cache as soon as Premium lapses.
    gcTime: 0,
  });
}

export function useLikeCount() {
  return useLikesQuery().data?.likeCount ?? 0;
}
