import { useQueryClient } from '@tanstack/react-query';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { removeCachedRows, usePagedList } from '../../services/http/usePagedList.js';
import { useServices } from '../../services/ServicesProvider.jsx';

const SUSPENSION_LIST = { queryKey: ['moderation', 'suspensions'], listKey: 'suspensions' };

export function useSuspensions() {
  return usePagedList({ ...SUSPENSION_LIST, path: '/moderation/suspensions', gcTime: 0 });
}

/**
 * `onReinstated({isRepeat})` runs once the member is no longer suspended. `isRepeat` is true if
 * another moderator, or a request whose response was lost, had already reinstated them.
 */
export function useReinstateMember({ onReinstated }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  function removeSuspension(userId, outcome) {
    removeCachedRows(queryClient, SUSPENSION_LIST, suspension => suspension.userId === userId);
    reloadQuery(queryClient, ['moderation', 'counts']);
    onReinstated(outcome);
  }

  return useApiMutation({
    mutationFn: userId => httpClient.delete(`/moderation/suspensions/${userId}`),
    handledErrorCodes: ['not_found'],
    onSuccess: (_response, userId) => removeSuspension(userId, { isRepeat: false }),
    onError(error, userId) {
      if (error.code === 'not_found') {
        removeSuspension(userId, { isRepeat: true });
      }
    },
  });
}
