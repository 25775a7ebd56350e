import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showErrorToast } from '../../../services/toasts.js';
import { useAccount } from '../../account/api.js';
import { findQuotaErrorCode } from '../quota.js';
import { useQuota, useSwipeStore } from '../store/swipeStore.js';
import { useSwipeMutation } from './useSwipeMutation.js';

/**
 * The swipe of Discover, Profile detail and Liked you.
 * - `canSwipe(action)` says whether the network and the quota allow `action`.
 * - `swipeProfile(profile, action)` sends the swipe, or shows why it cannot and returns false.
 * - `swipedUserIds` is the set of profiles to hide. An id leaves it if the server refuses.
 */
export function useSwipe() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const isPremium = useAccount(account => account.user.isPremium);
  const quota = useQuota();
  const swipeStore = useSwipeStore();
  const swipedUserIds = useStore(swipeStore, state => state.swipedUserIds);
  const { mutate: sendSwipe } = useSwipeMutation(showRefusal);

  function showRefusal(errorCode) {
    if (errorCode === 'discovery_quota_exceeded') {
      navigation.navigate('Paywall', { reason: 'discoveries' });
    } else if (errorCode === 'super_like_quota_exceeded' && !isPremium) {
      navigation.navigate('Paywall', { reason: 'superLikes' });
    } else {
      showErrorToast({ code: errorCode });
    }
  }

  function findErrorCode(action) {
    return isOnline ? findQuotaErrorCode(quota, action) : 'network_error';
  }

  function swipeProfile(profile, action) {
    if (swipeStore.getState().swipedUserIds.has(profile.userId)) {
      return true;
    }
    const errorCode = findErrorCode(action);
    if (errorCode) {
      showRefusal(errorCode);
      return false;
    }
    sendSwipe({ profile, action });
    if (action !== 'pass') {
      haptics.playLightImpact();
    }
    AccessibilityInfo.announceForAccessibility(
      t(`discovery.swiped.${action}`, { name: profile.firstName }),
    );
    return true;
  }

  return { canSwipe: action => findErrorCode(action) === null, swipeProfile, swipedUserIds };
}
