import { useNavigation } from '@react-navigation/native';
import { showErrorToast } from '../../../services/toasts.js';
import { useAccount } from '../../account/api.js';

/** Returns `showRefusal(errorCode)`, which opens the Paywall if Premium would allow the swipe. */
export function useRefusalPresenter() {
  const navigation = useNavigation();
  const isPremium = useAccount(account => account.user.isPremium);

  return errorCode => {
    if (errorCode === 'discovery_quota_exceeded') {
      navigation.navigate('Paywall', { reason: 'discoveries' });
    } else if (errorCode === 'super_like_quota_exceeded' && !isPremium) {
      navigation.navigate('Paywall', { reason: 'superLikes' });
    } else {
      showErrorToast({ code: errorCode });
    }
  };
}
