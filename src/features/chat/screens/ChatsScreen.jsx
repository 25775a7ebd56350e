import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ListSkeleton } from '../../../components/Skeleton.jsx';
import { useUnmatchMessage } from '../api.js';
import { ChatList } from '../components/ChatList.jsx';
import { UnmatchMessageCard } from '../components/UnmatchMessageCard.jsx';
import { useChatList } from '../hooks/useChatList.js';
import { useSynchronizationStatus } from '../hooks/useSynchronizationStatus.js';

// An empty cache means "no matches" only once the server has confirmed it.
function EmptyChatList({ onDiscover }) {
  const { t } = useTranslation();
  const status = useSynchronizationStatus();
  return (
    <QueryContent
      query={{ ...status, data: status.hasSucceeded ? [] : undefined }}
      skeleton={<ListSkeleton />}
    >
      {() => (
        <EmptyState
          iconName="chatbubbles-outline"
          title={t('chat.list.emptyTitle')}
          message={t('chat.list.emptyMessage')}
          action={{ label: t('chat.list.discover'), onPress: onDiscover }}
        />
      )}
    </QueryContent>
  );
}

export function ChatsScreen({ navigation, headerButton }) {
  const { t } = useTranslation();
  const chatList = useChatList();
  const unmatchMessage = useUnmatchMessage();

  return (
    <Screen edges={['top']}>
      <ScreenHeader isRoot title={t('common.tabs.Chats')}>
        {headerButton}
      </ScreenHeader>
      {!chatList && <ListSkeleton />}
      {chatList?.isEmpty && (
        <>
          <UnmatchMessageCard unmatchMessage={unmatchMessage} />
          <EmptyChatList onDiscover={() => navigation.navigate('Discover')} />
        </>
      )}
      {chatList?.isEmpty === false && (
        <ProtectedContent skeleton={<ListSkeleton />}>
          <ChatList
            newMatches={chatList.newMatches}
            conversations={chatList.conversations}
            unmatchMessage={unmatchMessage}
          />
        </ProtectedContent>
      )}
    </Screen>
  );
}
