import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { formatDate } from '../../../i18n/i18n.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { PaywallLayout } from './PaywallLayout.jsx';
import { PlanTiles } from './PlanTiles.jsx';

/** The Paywall of a Premium member. Without billing, only the operator can have granted it. */
export function ActiveSubscription({ premiumUntil }) {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const closeScreen = useScreenCloser();

  return (
    <PaywallLayout
      headline={t('subscription.headlines.active')}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <PlanTiles plan="premium" />
      <Notice
        tone="success"
        iconName="diamond"
        title={t('subscription.activeUntil', { date: formatDate(premiumUntil) })}
        message={t(subscriptions.isUnavailable ? 'subscription.granted' : 'subscription.manage')}
      />
    </PaywallLayout>
  );
}
