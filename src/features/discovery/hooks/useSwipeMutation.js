import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useEventConfirmation } from '../../../services/http/confirmations.js';
import { reloadQuery } from '../../../services/http/reloadQuery.js';
import { useApiMutation } from '../../../services/http/useApiMutation.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { removeRetryAction } from '../../../services/toasts.js';
import { reloadAccount, updateCachedAccount } from '../../account/api.js';
import { useMatchOpener } from '../../notifications/hooks/useMatchOpener.js';
import { getProfileQueryKey } from '../../publicProfile/api.js';
import { saveSwipe } from '../api.js';
import { applyStoredSwipe } from '../profileLists.js';
import { selectLatestQuota } from '../quota.js';
import { listPendingSwipes, useSwipeStore } from '../store/swipeStore.js';
import { useProfileRemover } from './useProfileRemover.js';
import { useRefusalPresenter } from './useRefusalPresenter.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const QUOTA_ERROR_CODES = ['discovery_quota_exceeded', 'super_like_quota_exceeded'];
// No later swipe on that profile can succeed, so its card would block the stack.
const FINAL_ERROR_CODES = ['not_found', 'already_matched'];
// After this delay the member is reading the next card, so a failed swipe returns under it.
const MAX_TOP_RETURN_DELAY_MS = 800;

function isSwipeStored(eventName, payload, { profile, action, isTopCard }) {
  switch (eventName) {
    // A match confirms a like. Unlike match:new, its notification also follows a reconnection.
    case SOCKET_EVENTS.notificationNew:
      return payload.userId === profile.userId && payload.type === 'match' && action !== 'pass';
    // A card that a failure has returned must not be replaced just before the next swipe.
    case SOCKET_EVENTS.swipeChanged:
      return payload.userId === profile.userId && payload.action === action && !isTopCard;
    default:
      return false;
  }
}

/**
 * The optimistic mutation that stores or changes a swipe. Its variables are
 * `{profile, action, usesQuota?, isTopCard?}`.
 * @param {Function} [onSaved] Called with the variables of a swipe that ends without a match.
 */
export function useSwipeMutation(onSaved) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const { getState } = useSwipeStore();
  const openMatch = useMatchOpener();
  const removeProfile = useProfileRemover();
  const showRefusal = useRefusalPresenter();

  function hideProfile(swipe) {
    const { userId } = swipe.profile;
    const state = getState();
    // The Retry of an earlier choice would replace this one.
    removeRetryAction();
    state.addPendingSwipe(swipe);
    state.markSwiped(userId);
    state.removeReturnedCard(userId);
    if (swipe.isTopCard) {
      state.setLastSwipe(swipe);
    }
    return { wasSwiped: state.swipedUserIds.has(userId), startedAt: Date.now() };
  }

  /** Resolves to null for a like whose response is lost after match:new has applied its result. */
  async function sendSwipe(swipe) {
    const { userId } = swipe.profile;
    try {
      return await getState().enqueueRequest(userId, () => saveSwipe(httpClient, swipe));
    } catch (error) {
      const isMatchedLike = swipe.action !== 'pass' && getState().matchedUserIds.has(userId);
      if (error.isTransient && isMatchedLike) {
        return null;
      }
      throw error;
    }
  }

  function applyResult({ action, match, quota, photos }, swipe) {
    const { userId } = swipe.profile;
    getState().settleSwipe(swipe, quota);
    // The cached account is persisted, and initialises the counter at the next launch.
    updateCachedAccount(queryClient, account => ({
      ...account,
      quota: selectLatestQuota(account.quota, quota),
    }));
    queryClient.setQueryData(getProfileQueryKey(userId), {
      ...swipe.profile,
      viewerAction: action,
      matchId: match?.id ?? null,
      photos,
    });
    applyStoredSwipe(queryClient, { userId, action });

    const offersUnmatch = match !== null && swipe.action === 'pass';
    // Undo no longer applies to a swipe that was changed elsewhere, or to a pass that came too late.
    if (!swipe.isTopCard || offersUnmatch) {
      getState().discardCard(userId);
    }
    if (match) {
      openMatch({ matchId: match.id, userId, offersUnmatch });
    } else {
      onSaved?.(swipe);
    }
  }

  /** useSwipeSync has already applied the swipe's socket event to the lists and the counter. */
  function settleWithoutResponse(swipe) {
    const { userId } = swipe.profile;
    getState().settleSwipe(swipe);
    reloadQuery(queryClient, getProfileQueryKey(userId));
    if (!swipe.isTopCard) {
      getState().discardCard(userId);
    }
    // Only a pass is known to have no match.
    if (swipe.action === 'pass') {
      onSaved?.(swipe);
    }
  }

  function restoreProfile(error, swipe, { wasSwiped, startedAt }) {
    const { userId } = swipe.profile;
    if (FINAL_ERROR_CODES.includes(error.code)) {
      removeProfile(userId);
    } else if (swipe.isTopCard) {
      // The Paywall covers the stack after discovery_quota_exceeded.
      const isOnTop =
        Date.now() - startedAt <= MAX_TOP_RETURN_DELAY_MS ||
        error.code === 'discovery_quota_exceeded';
      getState().returnCard(swipe, { isOnTop, isUnconfirmed: error.isTransient });
    }
    if (!wasSwiped) {
      getState().unmarkSwiped(userId);
    }
  }

  return useApiMutation({
    mutationFn: sendSwipe,
    subscribeToConfirmation: useEventConfirmation(isSwipeStored),
    handledErrorCodes: QUOTA_ERROR_CODES,
    describeFailure: ({ profile }) => t('discovery.swipeFailed', { name: profile.firstName }),
    onMutate: hideProfile,
    onSuccess: (result, swipe) =>
      result ? applyResult(result, swipe) : settleWithoutResponse(swipe),
    onError(error, swipe, snapshot) {
      getState().settleSwipe(swipe);
      reloadAccount(queryClient);
      const hasLaterChoice = listPendingSwipes(getState(), swipe.profile.userId).length > 0;
      if (!hasLaterChoice) {
        restoreProfile(error, swipe, snapshot);
      }
      if (QUOTA_ERROR_CODES.includes(error.code)) {
        showRefusal(error.code);
      }
    },
  });
}
