import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { COLORS } from '../../../constants/theme.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { SignOutRow } from '../../settings/components/SignOutRow.jsx';
import { SupportRow } from '../../settings/components/SupportRow.jsx';
import { StatusHeading } from '../components/StatusHeading.jsx';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const { suspensionReason, suspensionNote } = useAccount(account => account.user);
  const reasonLines = [getOptionLabel('moderationReason', suspensionReason), suspensionNote];

  return (
    <Screen backgroundColor={COLORS.groupedBackground}>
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
        <ListGroup>
          <SupportRow />
          <ListRow
            iconName="download-outline"
            label={t('settings.export.title')}
            onPress={() => navigation.navigate('DataExport')}
          />
          <SignOutRow />
          <ListRow
            isDestructive
            iconName="trash-outline"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <LegalLinks documents={['terms', 'guidelines', 'privacy']} />
      </ScrollBody>
    </Screen>
  );
}
