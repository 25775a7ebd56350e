import { useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';

export function getProfileQueryKey(userId) {
  return [...QUERY_KEYS.profiles, userId];
}

/**
 * The query of GET /profiles/:userId. A cached profile is shown while it is checked again. If the
 * server no longer shows it, `isUnavailable` is true and there is no `data`.
 */
export function useProfile(userId) {
  const { httpClient } = useServices();
  const { data, error, isError, isFetching, refetch } = useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: async () => (await httpClient.get(`/profiles/${userId}`)).data,
    refetchOnMount: 'always',
  });
  const isUnavailable = error?.code === 'not_found';
  return {
    data: isUnavailable ? undefined : data,
    isUnavailable,
    error,
    isError,
    isFetching,
    refetch,
  };
}

/** useProfile, reloaded at each `changeEventName`, and on connect in case one was missed. */
export function useLiveProfile(userId, changeEventName) {
  const queryClient = useQueryClient();
  const reloadProfile = () => reloadQuery(queryClient, getProfileQueryKey(userId));
  useSocketEvent('connect', reloadProfile);
  useSocketEvent(changeEventName, reloadProfile);
  return useProfile(userId);
}
