import { useEffect } from 'react';
import { fetchPage } from '../../services/http/usePagedList.js';
import { useServices } from '../../services/ServicesProvider.jsx';

// Discover's query key comes from the account, so the query cache cannot hold this page yet.
const pagePromisesByHttpClient = new WeakMap();

/** Requests Discover's first page beside GET /me, when no cached account lets Discover mount. */
export function useFirstPagePrefetch(isAccountLoading) {
  const { httpClient } = useServices();
  useEffect(() => {
    if (isAccountLoading) {
      // The server refuses a member who cannot use Discover yet. Discover then requests the page.
      const pagePromise = fetchPage(httpClient, '/discovery').catch(() => null);
      pagePromisesByHttpClient.set(httpClient, pagePromise);
    }
  }, [httpClient, isAccountLoading]);
}

/** Resolves to a page of GET /discovery. Only the first call can use the prefetched page. */
export async function fetchDiscoveryPage(httpClient, cursor) {
  const pagePromise = pagePromisesByHttpClient.get(httpClient);
  pagePromisesByHttpClient.delete(httpClient);
  return (await pagePromise) ?? fetchPage(httpClient, '/discovery', cursor);
}
