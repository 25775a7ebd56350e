import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { findQuotaErrorCode } from '../quota.js';
import { findReturnedCard } from '../store/createCardSlice.js';
import { listPendingSwipes, useQuota, useSwipeStore } from '../store/swipeStore.js';
import { useRefusalPresenter } from './useRefusalPresenter.js';
import { useSwipeMutation } from './useSwipeMutation.js';

/** After an earlier swipe, a pass is free, and so is a repeat of an action that may be stored. */
function isQuotaUsed(state, profile, action) {
  const returnedCard = findReturnedCard(state, profile.userId);
  if (action === 'pass') {
    return !returnedCard && profile.viewerAction === null;
  }
  return action !== (returnedCard?.isUnconfirmed ? returnedCard.action : profile.viewerAction);
}

/**
 * The swipe of Discover, Profile detail, Liked you and Your choices.
 * - `canSwipe(profile, action)` says whether the network and the quota allow it.
 * - `swipeProfile(profile, action)` sends it, or shows why it cannot and returns false.
 * @param {Function} [onSaved] Passed to useSwipeMutation.
 */
export function useSwipe(onSaved) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const quota = useQuota();
  const swipeStore = useSwipeStore();
  const showRefusal = useRefusalPresenter();
  const { mutate: sendSwipe } = useSwipeMutation(onSaved);

  function findErrorCode(profile, action) {
    if (!isOnline) {
      return 'network_error';
    }
    const usesQuota = isQuotaUsed(swipeStore.getState(), profile, action);
    return usesQuota ? findQuotaErrorCode(quota, action) : null;
  }

  function swipeProfile(profile, action) {
    const { userId, firstName } = profile;
    const state = swipeStore.getState();
    const isPending = listPendingSwipes(state, userId).at(-1)?.action === action;
    const returnedCard = findReturnedCard(state, userId);
    if (isPending && !returnedCard) {
      return true;
    }
    const errorCode = findErrorCode(profile, action);
    if (errorCode) {
      showRefusal(errorCode);
      return false;
    }

    const usesQuota = isQuotaUsed(state, profile, action);
    // The mutation ignores a repeat of its pending variables. returnedCard differs after each Undo.
    sendSwipe({ profile, action, usesQuota, returnedCard, isTopCard: userId === state.topUserId });
    if (action !== 'pass') {
      haptics.playLightImpact();
    }
    AccessibilityInfo.announceForAccessibility(
      t(`discovery.swiped.${action}`, { name: firstName }),
    );
    return true;
  }

  return { canSwipe: (profile, action) => findErrorCode(profile, action) === null, swipeProfile };
}
