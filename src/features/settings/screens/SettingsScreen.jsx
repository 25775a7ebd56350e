import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { PauseRow } from '../../profile/components/PauseRow.jsx';
import { AccountActions } from '../components/AccountActions.jsx';
import { AppearanceRow } from '../components/AppearanceRow.jsx';
import { LanguageRow } from '../components/LanguageRow.jsx';
import { NotificationSwitchRow } from '../components/NotificationSwitchRow.jsx';
import { SupportIdRow } from '../components/SupportIdRow.jsx';
import { SupportRow } from '../components/SupportRow.jsx';
import { ICON_NAME_BY_DOCUMENT } from '../legalDocuments.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPaused, supportId } = useAccount(account => account.user);

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('settings.title')} />
      <ScrollBody gutter={SPACING.m}>
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
        </ListGroup>

        <NotificationPrompt isDismissible={false} />
        <ListGroup
          title={t('settings.notifications.title')}
          footnote={t('notifications.prompt.message')}
        >
          <NotificationSwitchRow category="matches" iconName="heart-outline" />
          <NotificationSwitchRow category="messages" iconName="chatbubble-outline" />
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

        <ListGroup title={t('settings.support.title')}>
          {Object.entries(ICON_NAME_BY_DOCUMENT).map(([document, iconName]) => (
            <ListRow
              key={document}
              iconName={iconName}
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('LegalDocument', { document })}
            />
          ))}
          <SupportRow supportId={supportId} />
          {Boolean(supportId) && <SupportIdRow supportId={supportId} />}
        </ListGroup>

        <AccountActions title={t('settings.account')} />
      </ScrollBody>
    </Screen>
  );
}
