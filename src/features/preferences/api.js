import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountWriter } from '../account/api.js';

/** The mutation of PATCH /me/preferences. It reloads Discover. */
export function useUpdatePreferences() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const writeAccount = useAccountWriter();
  return useApiMutation({
    mutationFn: async changes => (await httpClient.patch('/me/preferences', changes)).data,
    scope: { id: 'account' },
    onSuccess(account) {
      writeAccount(account);
      // An invalidation would show the cards of the previous filters until the refetch.
      queryClient.resetQueries({ queryKey: QUERY_KEYS.discovery });
    },
  });
}
