import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { reloadAccount, updateCachedAccount } from '../../account/api.js';
import { useMatchOpener } from '../../notifications/hooks/useMatchOpener.js';
import { getProfileQueryKey } from '../../publicProfile/api.js';
import { isLikeLoaded, postSwipe } from '../api.js';
import { addQuotaUsage } from '../quota.js';
import { useSwipeStore } from '../store/swipeStore.js';

const MUTATION_KEY = ['swipe'];
const QUOTA_ERROR_CODES = ['discovery_quota_exceeded', 'super_like_quota_exceeded'];

function applySwipe({ profile, action }, match) {
  return {
    ...profile,
    viewerAction: action,
    matchId: match?.id ?? null,
    photos: profile.photos.map(photo => ({ ...photo, isClear: match !== null })),
  };
}

/**
 * The optimistic mutation of POST /swipes. Its variables are `{profile, action}`.
 * `onQuotaError(errorCode)` is called when the server refuses a swipe for lack of quota.
 */
export function useSwipeMutation(onQuotaError) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const { addSwipe, removeSwipe } = useSwipeStore().getState();
  const openMatch = useMatchOpener();

  function updateQuota(getNextQuota) {
    updateCachedAccount(queryClient, account => ({
      ...account,
      quota: getNextQuota(account.quota),
    }));
  }

  return useApiMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: swipe => postSwipe(httpClient, swipe),
    handledErrorCodes: QUOTA_ERROR_CODES,

    onMutate({ profile, action }) {
      addSwipe(profile.userId);
      updateQuota(quota => addQuotaUsage(quota, action, 1));
    },

    onSuccess({ match, quota }, swipe) {
      const { userId } = swipe.profile;
      // The server's quota would not count the other swipes in flight.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        updateQuota(() => quota);
      }
      queryClient.setQueryData(getProfileQueryKey(userId), applySwipe(swipe, match));
      // A reload after every swipe would delay the next page, and a count that fell after a pass
      // would show a free member whose like it was.
      if (match || isLikeLoaded(queryClient, userId)) {
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.likes });
      }
      if (match) {
        openMatch({ matchId: match.id, userId });
      }
    },

    onError(error, { profile, action }) {
      updateQuota(quota => addQuotaUsage(quota, action, -1));
      reloadAccount(queryClient);
      // A profile that is no longer available would block the stack if it came back.
      if (error.code !== 'not_found') {
        removeSwipe(profile.userId);
      }
      if (QUOTA_ERROR_CODES.includes(error.code)) {
        onQuotaError(error.code);
      }
    },
  });
}
