import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { COLORS } from '../../../constants/theme.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';
import { useAccount } from '../../account/api.js';
import { SignOutSheet } from '../../auth/components/SignOutSheet.jsx';
import { StatusHeading } from '../components/StatusHeading.jsx';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const { supportEmail: email } = useServices().config;
  const { suspensionReason, suspensionNote } = useAccount(account => account.user);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const reasonLines = [getOptionLabel('moderationReason', suspensionReason), suspensionNote];

  function contactSupport() {
    Linking.openURL(`mailto:${email}`).catch(() => {
      showToast(t('safety.suspended.noMailApp', { email }), { iconName: 'mail' });
    });
  }

  return (
    <Screen backgroundColor={COLORS.groupedBackground}>
      <ScrollBody>
        <StatusHeading
          iconName="lock-closed"
          title={t('safety.suspended.title')}
          message={t('safety.suspended.message')}
        />
        <Notice
          iconName="alert-circle-outline"
          title={t('safety.suspended.reason')}
          message={reasonLines.filter(Boolean).join('\n')}
        />
        <ListGroup>
          <ListRow
            iconName="mail-outline"
            label={t('safety.suspended.contact')}
            description={email}
            onPress={contactSupport}
          />
          <ListRow
            iconName="download-outline"
            label={t('safety.suspended.export')}
            onPress={() => navigation.navigate('DataExport')}
          />
          <ListRow
            iconName="log-out-outline"
            label={t('auth.signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow
            isDestructive
            iconName="trash-outline"
            label={t('safety.suspended.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <LegalLinks documents={['guidelines', 'terms', 'privacy']} />
      </ScrollBody>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
