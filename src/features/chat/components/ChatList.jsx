import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { PHOTO_LIST_PROPS } from '../../../components/lists/photoListProps.js';
import { Notice } from '../../../components/Notice.jsx';
import { SHADOWS, SPACING } from '../../../constants/theme.js';
import { useToday } from '../../../services/useToday.js';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { ConnectionNotice } from './ConnectionNotice.jsx';
import { ConversationRow } from './ConversationRow.jsx';
import { NewMatchList } from './NewMatchList.jsx';
import { UnmatchMessageCard } from './UnmatchMessageCard.jsx';

function SectionHeading({ title }) {
  return (
    <AppText role="heading" variant="bodyBold" style={styles.heading}>
      {title}
    </AppText>
  );
}

export function ChatList({ newMatches, conversations, unmatchMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openChat = useCallback(matchId => navigation.navigate('Chat', { matchId }), [navigation]);

  return (
    <>
      <FlatList
        {...PHOTO_LIST_PROPS}
        data={conversations}
        keyExtractor={({ chat }) => chat.id}
        renderItem={({ item }) => <ConversationRow {...item} today={today} onOpenChat={openChat} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <UnmatchMessageCard unmatchMessage={unmatchMessage} />
            <NotificationPrompt style={styles.notice} />
            {newMatches.length > 0 && (
              <>
                <SectionHeading title={t('chat.list.newMatches')} />
                <NewMatchList chats={newMatches} onOpenChat={openChat} />
              </>
            )}
            <SectionHeading title={t('chat.list.messages')} />
          </>
        }
        ListEmptyComponent={
          <Notice
            tone="neutral"
            iconName="chatbubble-ellipses"
            message={t('chat.list.noMessages')}
            style={styles.notice}
          />
        }
      />
      <ConnectionNotice style={styles.connectionNotice} />
    </>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll above the connection notice.
  content: { paddingBottom: 2 * SPACING.xxl },
  // Inside the list, it would move every row under the member's thumb as it comes and goes.
  connectionNotice: {
    position: 'absolute',
    start: SPACING.m,
    end: SPACING.m,
    bottom: SPACING.s,
    ...SHADOWS.control,
  },
  heading: { marginHorizontal: SPACING.l, marginTop: SPACING.s, marginBottom: SPACING.xs },
  notice: { marginHorizontal: SPACING.l, marginVertical: SPACING.s },
});
