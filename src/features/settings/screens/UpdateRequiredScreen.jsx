import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';
import { StatusHeading } from '../../safety/components/StatusHeading.jsx';
import { AccountActions } from '../components/AccountActions.jsx';
import { SupportRow } from '../components/SupportRow.jsx';

export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const { application } = useServices();

  // openStorePage rejects on a phone whose store is missing or restricted.
  function openStorePage() {
    application
      .openStorePage()
      .catch(() => showToast(t('settings.update.noStore'), { iconName: 'alert-circle' }));
  }

  const footer = (
    <>
      <LegalLinks />
      <Button label={t('settings.update.action')} onPress={openStorePage} />
    </>
  );

  return (
    <Screen backgroundColor="groupedBackground">
      <ScrollBody footer={footer}>
        <StatusHeading
          iconName="arrow-up-circle"
          title={t('settings.update.title')}
          message={t('settings.update.message', { version: application.version })}
        />
        <AccountActions title={t('settings.update.alternatives')}>
          <SupportRow />
        </AccountActions>
      </ScrollBody>
    </Screen>
  );
}
