import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';

/** The Paywall's body for a Premium member: `children`, then the end of the paid period. */
export function ActiveSubscription({ premiumUntil, children }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const date = new Date(premiumUntil).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      {children}
      <Notice
        tone="success"
        iconName="diamond-outline"
        title={t('subscription.activeUntil', { date })}
        message={t('subscription.manage')}
      />
    </ScrollBody>
  );
}
