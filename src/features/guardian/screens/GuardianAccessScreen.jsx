import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { MemberRow } from '../../../components/lists/MemberRow.jsx';
import { PHOTO_LIST_PROPS } from '../../../components/lists/photoListProps.js';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ListSkeleton } from '../../../components/Skeleton.jsx';
import { SPACING } from '../../../constants/theme.js';
import { GuardianAccessSheet } from '../../chat/components/GuardianAccessSheet.jsx';
import { findOwnGuardian } from '../../chat/guardianDisplay.js';
import { useAvailableChats } from '../../chat/hooks/useAvailableChats.js';

function ChatAccessList({ chats }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.access' });
  const [change, setChange] = useState(null);

  function renderChat({ item: chat }) {
    const isShared = Boolean(findOwnGuardian(chat));
    return (
      <MemberRow
        name={chat.member.firstName}
        photo={chat.member.photo}
        details={[t(isShared ? 'shared' : 'private')]}
        action={{
          label: t(isShared ? 'remove.confirm' : 'add.confirm'),
          onPress: () => setChange({ chat, isAdded: !isShared }),
        }}
      />
    );
  }

  if (chats.length === 0) {
    return (
      <EmptyState
        iconName="chatbubbles-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <>
      <FlatList
        {...PHOTO_LIST_PROPS}
        data={chats}
        renderItem={renderChat}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.introduction}>
            {t('introduction')}
          </AppText>
        }
      />
      {change && <GuardianAccessSheet {...change} onClose={() => setChange(null)} />}
    </>
  );
}

/** Lists the member's chats, to add their guardian to each or remove him. */
export function GuardianAccessScreen() {
  const { t } = useTranslation();
  const query = useAvailableChats();
  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('guardian.access.title')} />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {chats => <ChatAccessList chats={chats} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.s, paddingHorizontal: SPACING.m, paddingBottom: SPACING.m },
  introduction: { padding: SPACING.s },
});
