import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../ServicesProvider.jsx';

/**
 * The query of a route that pages with `cursor` and `nextCursor`. Its `data` is the `listKey` array
 * of every loaded page, concatenated. Other options go to useInfiniteQuery.
 */
export function usePagedList({ path, listKey, ...options }) {
  const { httpClient } = useServices();
  return useInfiniteQuery({
    queryFn: async ({ pageParam: cursor }) =>
      (await httpClient.get(path, { params: { cursor } })).data,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page[listKey]),
    ...options,
  });
}
