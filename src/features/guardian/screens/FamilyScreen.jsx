import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { ListSkeleton } from '../../../components/Skeleton.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount, useIsGuardianOnly } from '../../account/api.js';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { SharedChatRow } from '../components/SharedChatRow.jsx';
import { useSharedChats } from '../sharedChatApi.js';

function MemberSection({ member, chats }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="headline">
        {member.firstName}
      </AppText>
      {chats.map(chat => (
        <SharedChatRow key={chat.matchId} chat={chat} />
      ))}
      {chats.length === 0 && (
        <Notice
          tone="neutral"
          iconName="chatbubbles-outline"
          message={t('guardian.family.noChats', { name: member.firstName })}
        />
      )}
    </View>
  );
}

function MemberList({ members, isAwaitingConfirmation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.family.pending' });
  return (
    <QueryContent query={useSharedChats()} skeleton={<ListSkeleton />}>
      {chats => (
        <ScrollBody style={styles.list}>
          {isAwaitingConfirmation && (
            <Notice iconName="time-outline" title={t('title')} message={t('message')} />
          )}
          {members.map(member => (
            <MemberSection
              key={member.userId}
              member={member}
              chats={chats.filter(chat => chat.member.userId === member.userId)}
            />
          ))}
          <NotificationPrompt titleKey="guardian.family.notifications" />
        </ScrollBody>
      )}
    </QueryContent>
  );
}

/** The chats that are shared with the signed-in guardian, under each member. */
export function FamilyScreen({ navigation }) {
  const { t } = useTranslation();
  const isGuardianOnly = useIsGuardianOnly();
  const guardianships = useAccount(account => account.guardianships);
  const members = guardianships.flatMap(({ member }) => member ?? []);
  const isAwaitingConfirmation = members.length < guardianships.length;
  const emptyState = isAwaitingConfirmation ? 'pending' : 'empty';

  return (
    <Screen>
      <ScreenHeader
        isRoot={isGuardianOnly}
        title={t('guardian.family.title')}
        subtitle={t('guardian.family.subtitle')}
        gutter={SPACING.l}
      >
        {isGuardianOnly && (
          <IconButton
            iconName="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </ScreenHeader>
      {members.length > 0 ? (
        <MemberList members={members} isAwaitingConfirmation={isAwaitingConfirmation} />
      ) : (
        <EmptyState
          iconName={isAwaitingConfirmation ? 'time-outline' : 'people-outline'}
          title={t(`guardian.family.${emptyState}.title`)}
          message={t(`guardian.family.${emptyState}.message`)}
        >
          {isAwaitingConfirmation && (
            <NotificationPrompt titleKey="guardian.family.notifications" style={styles.prompt} />
          )}
        </EmptyState>
      )}
      <Button
        variant="secondary"
        iconName="add"
        label={t(`guardian.family.${isAwaitingConfirmation ? 'enterOtherCode' : 'enterCode'}`)}
        onPress={() => navigation.navigate('GuardianCode')}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.l, paddingTop: SPACING.m },
  section: { gap: SPACING.sm },
  prompt: { marginTop: SPACING.s },
  button: { marginHorizontal: SPACING.l, marginTop: SPACING.s, marginBottom: SPACING.sm },
});
