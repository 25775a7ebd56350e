import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useAccountMutation } from '../account/api.js';

/** The mutation of PATCH /me/preferences. It reloads Discover. */
export function useUpdatePreferences() {
  const queryClient = useQueryClient();
  return useAccountMutation((httpClient, changes) => httpClient.patch('/me/preferences', changes), {
    onSuccess() {
      // An invalidation would show the cards of the previous filters until the refetch.
      queryClient.resetQueries({ queryKey: QUERY_KEYS.discovery });
    },
  });
}
