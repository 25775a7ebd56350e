import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { FamilySettings } from '../../guardian/components/FamilySettings.jsx';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { AppLockRow } from '../../privacy/components/AppLockRow.jsx';
import { AccountActions } from '../components/AccountActions.jsx';
import { AppearanceRow } from '../components/AppearanceRow.jsx';
import { LanguageRow } from '../components/LanguageRow.jsx';
import { NotificationSwitchRow } from '../components/NotificationSwitchRow.jsx';
import { SupportGroup } from '../components/SupportGroup.jsx';

/** The settings of a guardian who has no profile. */
export function GuardianSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('settings.title')} />
      <ScrollBody gutter={SPACING.m}>
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
        </ListGroup>
        <NotificationPrompt titleKey="guardian.family.notifications" isDismissible={false} />
        <ListGroup title={t('settings.notifications.title')}>
          <NotificationSwitchRow category="messages" iconName="chatbubble-outline" />
        </ListGroup>
        <FamilySettings />
        <ListGroup title={t('settings.safety.title')}>
          <AppLockRow />
        </ListGroup>
        <SupportGroup />
        <AccountActions title={t('settings.account')}>
          <ListRow
            iconName="heart-outline"
            label={t('guardian.ownProfile.title')}
            description={t('guardian.ownProfile.description')}
            onPress={() => navigation.navigate('Onboarding')}
          />
        </AccountActions>
      </ScrollBody>
    </Screen>
  );
}
