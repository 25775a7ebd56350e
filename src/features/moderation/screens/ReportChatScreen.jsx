import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { NextPageStatus } from '../../../components/lists/NextPageStatus.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SPACING } from '../../../constants/theme.js';
import { loadNextPage, usePagedList } from '../../../services/http/usePagedList.js';
import { useTheme } from '../../../theme/useTheme.js';
import { ChatSkeleton } from '../../chat/components/ChatSkeleton.jsx';
import { EvidenceMessage } from '../components/EvidenceMessage.jsx';

function ListStart({ query }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  if (query.hasNextPage) {
    return <NextPageStatus query={query} />;
  }
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.start}>
      {t('moderation.report.chatStart')}
    </AppText>
  );
}

/** Every message that a report lets the moderator read. Like a chat, it opens at the last one. */
export function ReportChatScreen({ route }) {
  const { reportId, targetName, messageCount } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.report' });
  const { styles } = useTheme(createStyles);
  const query = usePagedList({
    queryKey: ['moderation', 'reportMessages', reportId],
    path: `/moderation/reports/${reportId}/messages`,
    listKey: 'messages',
    staleTime: Infinity,
    gcTime: 0,
  });

  function renderList(messages) {
    return (
      <FlatList
        testID="report-chat"
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <EvidenceMessage
            message={item}
            previousMessage={messages[index + 1]}
            targetName={targetName}
          />
        )}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={<ListStart query={query} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('chatTitle')}
        subtitle={t('chatSubtitle', { name: targetName, count: messageCount })}
      />
      <View style={styles.divider} />
      <QueryContent query={query} skeleton={<ChatSkeleton />}>
        {renderList}
      </QueryContent>
    </Screen>
  );
}

const createStyles = colors => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  list: { gap: SPACING.s, padding: SPACING.m },
  start: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.s },
});
