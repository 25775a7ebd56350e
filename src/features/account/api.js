import { useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useQueryConfirmation } from '../../services/http/confirmations.js';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';

/** The query of GET /me. It is persisted, so the app opens offline. */
export function useAccountQuery(select, { refetchOnMount = false } = {}) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.account,
    queryFn: async () => (await httpClient.get('/me')).data,
    meta: { isPersisted: true },
    gcTime: Infinity,
    refetchOnMount,
    select,
  });
}

/**
 * Returns the body of GET /me, or the part that `select` returns.
 * Signed-in screens mount only after it has loaded.
 */
export function useAccount(select) {
  return useAccountQuery(select).data;
}

/** True for a guardian who has not completed onboarding, and so has no profile. */
export function useIsGuardianOnly() {
  return useAccount(({ user }) => user.isGuardian && user.status === 'onboarding');
}

export function reloadAccount(queryClient) {
  return reloadQuery(queryClient, QUERY_KEYS.account);
}

/** Replaces the cached account, if there is one, with `getNextAccount(account)`. */
export function updateCachedAccount(queryClient, getNextAccount) {
  queryClient.setQueryData(QUERY_KEYS.account, account => account && getNextAccount(account));
}

/**
 * The mutation of a route that responds with the account, which it caches. These mutations run one
 * at a time, so an earlier response cannot replace a later one. `options` go to useApiMutation.
 * @param {Function} sendRequest Called with `(httpClient, variables)`. Resolves to the response.
 * @param {Function} [options.isStored] Given `(account, variables)`, returns whether a reloaded
 *   account has the call's result, so that the call succeeds without its response.
 */
export function useAccountMutation(sendRequest, { isStored = () => false, ...options } = {}) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const subscribeToConfirmation = useQueryConfirmation(QUERY_KEYS.account, isStored);

  async function sendAndCacheAccount(variables) {
    const previousAccount = queryClient.getQueryData(QUERY_KEYS.account);
    const { data: account } = await sendRequest(httpClient, variables).catch(error => {
      // The server may have stored a change whose response was lost.
      if (error.isTransient) {
        reloadAccount(queryClient);
      }
      throw error;
    });
    const { data: cachedAccount, fetchStatus } = queryClient.getQueryState(QUERY_KEYS.account);
    queryClient.setQueryData(QUERY_KEYS.account, account);
    // A change or reload that overlaps the request can be newer or older than the response.
    if (cachedAccount !== previousAccount || fetchStatus === 'fetching') {
      reloadAccount(queryClient);
    }
    return account;
  }

  return useApiMutation({
    ...options,
    mutationFn: sendAndCacheAccount,
    subscribeToConfirmation,
    scope: { id: 'account' },
  });
}

function hasUserChanges({ user }, changes) {
  const notifications = { ...user.notifications, ...changes.notifications };
  return isEqual(user, { ...user, ...changes, notifications });
}

/** The mutation of PATCH /me. */
export function useUpdateAccount(options) {
  return useAccountMutation((httpClient, changes) => httpClient.patch('/me', changes), {
    ...options,
    isStored: hasUserChanges,
  });
}
