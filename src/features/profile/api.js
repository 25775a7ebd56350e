import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountWriter } from '../account/api.js';

// Candidates, scores and distances all depend on the member's own profile.
const DEPENDENT_QUERY_KEYS = [QUERY_KEYS.discovery, QUERY_KEYS.likes, QUERY_KEYS.profiles];

/** The mutation of PATCH /me/profile. */
export function useUpdateProfile() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const writeAccount = useAccountWriter();
  return useApiMutation({
    mutationFn: async changes => (await httpClient.patch('/me/profile', changes)).data,
    scope: { id: 'account' },
    onSuccess(account) {
      writeAccount(account);
      DEPENDENT_QUERY_KEYS.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    },
  });
}

export function useDiscardRevision() {
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: async () => (await httpClient.delete('/me/profile/revision')).data,
    scope: { id: 'account' },
    onSuccess: useAccountWriter(),
  });
}

/** Searches cities. The previous results stay on screen while the next ones load. */
export function useCitySearch(query) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async () => (await httpClient.get('/cities', { params: { query } })).data.cities,
    placeholderData: keepPreviousData,
  });
}
