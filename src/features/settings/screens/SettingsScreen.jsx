import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { FamilySettings } from '../../guardian/components/FamilySettings.jsx';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { PauseRow } from '../../profile/components/PauseRow.jsx';
import { AccountActions } from '../components/AccountActions.jsx';
import { AppearanceRow } from '../components/AppearanceRow.jsx';
import { LanguageRow } from '../components/LanguageRow.jsx';
import { NotificationSwitchRow } from '../components/NotificationSwitchRow.jsx';
import { SupportGroup } from '../components/SupportGroup.jsx';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPaused = useAccount(account => account.user.isPaused);

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('settings.title')} />
      <ScrollBody gutter={SPACING.m}>
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
        </ListGroup>

        <NotificationPrompt isDismissible={false} />
        <ListGroup title={t('settings.notifications.title')} footnote={t('notifications.footnote')}>
          <NotificationSwitchRow category="matches" iconName="heart-outline" />
          <NotificationSwitchRow category="messages" iconName="chatbubble-outline" />
          <NotificationSwitchRow category="likes" iconName="sparkles-outline" />
        </ListGroup>

        <ListGroup title={t('settings.safety.title')}>
          <ListRow
            iconName="lock-closed-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <PauseRow isPaused={isPaused} />
          <ListRow
            iconName="ban-outline"
            label={t('safety.blocked.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            iconName="flag-outline"
            label={t('settings.safety.pastMatches')}
            onPress={() => navigation.navigate('PastMatches')}
          />
          <ListRow
            iconName="clipboard-outline"
            label={t('moderation.decisions.title')}
            onPress={() => navigation.navigate('OwnDecisions')}
          />
        </ListGroup>

        <FamilySettings />
        <SupportGroup />
        <AccountActions title={t('settings.account')} />
      </ScrollBody>
    </Screen>
  );
}
