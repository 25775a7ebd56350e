import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { useHeadline } from '../hooks/useHeadline.js';
import { PaywallLayout } from './PaywallLayout.jsx';
import { PlanTiles } from './PlanTiles.jsx';

/** The Paywall of a free member when no billing is bundled: the limits, and nothing to buy. */
export function FreePlanSummary({ reason }) {
  const { t } = useTranslation();
  const headline = useHeadline(reason);
  const closeScreen = useScreenCloser();

  return (
    <PaywallLayout
      headline={headline}
      footer={<Button label={t('common.continue')} onPress={closeScreen} />}
    >
      <Notice
        iconName="information-circle"
        title={t('subscription.unavailable.title')}
        message={t('subscription.unavailable.message', { context: reason })}
      />
      <AppText role="heading" variant="headline">
        {t('subscription.unavailable.freePlan')}
      </AppText>
      <PlanTiles plan="free" />
    </PaywallLayout>
  );
}
