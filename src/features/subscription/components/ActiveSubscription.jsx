import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { formatDate } from '../../../i18n/i18n.js';

/** The Paywall's body for a Premium member: `children`, then the end of the paid period. */
export function ActiveSubscription({ premiumUntil, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      {children}
      <Notice
        tone="success"
        iconName="diamond"
        title={t('subscription.activeUntil', { date: formatDate(premiumUntil) })}
        message={t('subscription.manage')}
      />
    </ScrollBody>
  );
}
