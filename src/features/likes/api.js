import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberRemovalListener } from '../../services/memberRemoval.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';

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

  useMemberRemovalListener(userId => {
    queryClient.setQueryData(QUERY_KEYS.likes, likes => likes && removeProfile(likes, userId));
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.likes });
  });

  return useInfiniteQuery({
    queryKey: QUERY_KEYS.likes,
    queryFn: async ({ pageParam: cursor }) =>
      (await httpClient.get('/likes', { params: { cursor } })).data,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
  });
}

export function useLikeCount() {
  return useLikesQuery().data?.likeCount ?? 0;
}
