import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountMutation } from '../account/api.js';

// Scores and distances depend on the member's own profile. Discover has it in its query key.
const DEPENDENT_QUERY_KEYS = [QUERY_KEYS.likes, QUERY_KEYS.profiles];

/** The mutation of PATCH /me/profile. */
export function useUpdateProfile({ isStored } = {}) {
  const queryClient = useQueryClient();
  return useAccountMutation((httpClient, changes) => httpClient.patch('/me/profile', changes), {
    isStored,
    onSuccess() {
      DEPENDENT_QUERY_KEYS.forEach(queryKey => reloadQuery(queryClient, queryKey));
    },
  });
}

export function useDiscardRevision() {
  return useAccountMutation(httpClient => httpClient.delete('/me/profile/revision'), {
    isStored: ({ profile }) => profile.revisionStatus === null,
  });
}

export function useResubmitRevision() {
  return useAccountMutation(httpClient => httpClient.post('/me/profile/revision'), {
    isStored: ({ profile }) => profile.revisionStatus === 'pending',
  });
}

/** Searches cities. The previous results stay on screen while the next ones load. */
export function useCitySearch(query) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.cities, query],
    queryFn: async () => (await httpClient.get('/cities', { params: { query } })).data.cities,
    placeholderData: keepPreviousData,
  });
}
