import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../ServicesProvider.jsx';

export async function fetchPage(httpClient, path, cursor) {
  return (await httpClient.get(path, { params: { cursor } })).data;
}

/**
 * The query of a route that pages with `cursor` and `nextCursor`. Its `data` is the `listKey` array
 * of every loaded page, concatenated. Other options go to useInfiniteQuery.
 */
export function usePagedList({ path, listKey, ...options }) {
  const { httpClient } = useServices();
  return useInfiniteQuery({
    queryFn: ({ pageParam: cursor }) => fetchPage(httpClient, path, cursor),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page[listKey]),
    ...options,
  });
}

/** For a list's onEndReached. After a failure, only the Retry of NextPageStatus loads the page. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

/** Replaces the rows of each cached page under `queryKey` with `getNextRows(rows)`. */
export function updateCachedRows(queryClient, { queryKey, listKey }, getNextRows) {
  const updatePage = page => ({ ...page, [listKey]: getNextRows(page[listKey]) });
  // A page request in flight would write the earlier pages back.
  queryClient.cancelQueries({ queryKey, predicate: query => query.state.data !== undefined });
  queryClient.setQueriesData(
    { queryKey },
    data => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Removes the rows for which `isRemoved(row)` is true from the cached pages of `list`. */
export function removeCachedRows(queryClient, list, isRemoved) {
  updateCachedRows(queryClient, list, rows => rows.filter(row => !isRemoved(row)));
}
