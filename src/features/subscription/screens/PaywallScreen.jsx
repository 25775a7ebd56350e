import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { ActiveSubscription } from '../components/ActiveSubscription.jsx';
import { FreePlanSummary } from '../components/FreePlanSummary.jsx';
import { PremiumOffer } from '../components/PremiumOffer.jsx';
import { useCloseOnActivation } from '../hooks/useCloseOnActivation.js';

/** `route.params.reason` is 'discoveries', 'superLikes', 'filters', 'likes' or 'general'. */
export function PaywallScreen({ route }) {
  const { reason } = route.params;
  const { subscriptions } = useServices();
  const { isPremium, premiumUntil } = useAccount(account => account.user);
  useCloseOnActivation(isPremium);

  if (isPremium) {
    return <ActiveSubscription premiumUntil={premiumUntil} />;
  }
  if (subscriptions.isUnavailable) {
    return <FreePlanSummary reason={reason} />;
  }
  return <PremiumOffer reason={reason} />;
}
