import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { reloadAccount, updateCachedAccount } from '../../account/api.js';
import { useMatchOpener } from '../../notifications/hooks/useMatchOpener.js';
import { getProfileQueryKey } from '../../publicProfile/api.js';
import { isLikeLoaded, postSwipe } from '../api.js';
import { selectLatestQuota } from '../quota.js';
import { useSwipeStore } from '../store/swipeStore.js';

const QUOTA_ERROR_CODES = ['discovery_quota_exceeded', 'super_like_quota_exceeded'];

/**
 * The optimistic mutation of POST /swipes. Its variables are `{profile, action}`.
 * `onQuotaError(errorCode)` is called when the server refuses a swipe for lack of quota.
 */
export function useSwipeMutation(onQuotaError) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const { addSwipe, removeSwipe, reserveQuota, settleQuota } = useSwipeStore().getState();
  const openMatch = useMatchOpener();

  return useApiMutation({
    mutationFn: swipe => postSwipe(httpClient, swipe),
    handledErrorCodes: QUOTA_ERROR_CODES,

    onMutate(swipe) {
      addSwipe(swipe.profile.userId);
      reserveQuota(swipe);
    },

    onSuccess({ match, quota, photos }, swipe) {
      const { userId } = swipe.profile;
      settleQuota(swipe, quota);
      // The cached account is persisted, and initialises the counter at the next launch.
      updateCachedAccount(queryClient, account => ({
        ...account,
        quota: selectLatestQuota(account.quota, quota),
      }));
      queryClient.setQueryData(getProfileQueryKey(userId), {
        ...swipe.profile,
        viewerAction: swipe.action,
        matchId: match?.id ?? null,
        photos,
      });
      // A reload after every swipe would delay the next page, and a count that fell after a pass
      // would show a free member whose like it was.
      if (match || isLikeLoaded(queryClient, userId)) {
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.likes });
      }
      if (match) {
        openMatch({ matchId: match.id, userId });
      }
    },

    onError(error, swipe) {
      settleQuota(swipe);
      reloadAccount(queryClient);
      // A profile that is no longer available would block the stack if it were restored.
      if (error.code !== 'not_found') {
        removeSwipe(swipe.profile.userId);
      }
      if (QUOTA_ERROR_CODES.includes(error.code)) {
        onQuotaError(error.code);
      }
    },
  });
}
