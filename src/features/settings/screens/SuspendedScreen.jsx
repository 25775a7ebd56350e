import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { StatusHeading } from '../../safety/components/StatusHeading.jsx';
import { AccountActions } from '../components/AccountActions.jsx';
import { SupportIdRow } from '../components/SupportIdRow.jsx';
import { SupportRow } from '../components/SupportRow.jsx';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const { supportId, suspensionReason, suspensionNote } = useAccount(account => account.user);
  const reasonLines = [getOptionLabel('moderationReason', suspensionReason), suspensionNote];

  return (
    <Screen backgroundColor="groupedBackground">
      <ScrollBody>
        <StatusHeading
          iconName="lock-closed"
          title={t('safety.suspended.title')}
          message={t('safety.suspended.message')}
        />
        <Notice
          iconName="alert-circle"
          title={t('safety.suspended.reason')}
          message={reasonLines.filter(Boolean).join('\n')}
        />
        <AccountActions>
          <SupportRow supportId={supportId} />
          {Boolean(supportId) && <SupportIdRow supportId={supportId} />}
        </AccountActions>
        <LegalLinks documents={['terms', 'guidelines', 'privacy']} />
      </ScrollBody>
    </Screen>
  );
}
