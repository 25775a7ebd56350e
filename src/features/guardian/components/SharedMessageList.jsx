import { useIsFocused } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { useToday } from '../../../services/useToday.js';
import { PageStatus } from '../../chat/components/HistoryStatus.jsx';
import { LatestMessageButton } from '../../chat/components/LatestMessageButton.jsx';
import { DaySeparator, UnreadDivider } from '../../chat/components/MessageDividers.jsx';
import { TopFade } from '../../chat/components/TopFade.jsx';
import { useListViewport } from '../../chat/hooks/useListViewport.js';
import { useReadPosition } from '../sharedChatApi.js';
import { SharedMessage } from './SharedMessage.jsx';

// The loaded pages always reach the latest message.
const LATEST_WINDOW = { hasNewer: false, showNewerPage() {} };

/** The messages of `query`, from useSharedChat. It opens at the first unread one of the last page. */
export function SharedMessageList({ query, onSelectMessage }) {
  const { chat, messages } = query.data;
  const today = useToday();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [firstUnreadSequence] = useState(chat.unreadCount > 0 ? chat.readSequence + 1 : Infinity);
  const wasUnread = message => message.sequence >= firstUnreadSequence;
  const newestSequence = messages[0]?.sequence;
  const viewport = useListViewport(
    { ...LATEST_WINDOW, messages, newestSequence },
    messages.findLastIndex(wasUnread),
  );
  const seenSequence = viewport.scrollZone === 'end' ? newestSequence : viewport.visibleRange.last;
  useReadPosition(chat, isFocused && isForeground ? seenSequence : 0);

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index + 1];
    return (
      <View>
        {!(olderMessage && isSameDay(olderMessage.createdAt, message.createdAt)) && (
          <DaySeparator time={message.createdAt} today={today} />
        )}
        {olderMessage && wasUnread(message) && !wasUnread(olderMessage) && <UnreadDivider />}
        <SharedMessage chat={chat} message={message} onSelect={onSelectMessage} />
      </View>
    );
  }

  // The default would cancel a reload, which may bring a new message or the end of access.
  const loadOlderPage = () => query.fetchNextPage({ cancelRefetch: false });
  const olderRequest = {
    isOffline: !isOnline,
    isError: query.isError,
    retryRequest: loadOlderPage,
  };

  return (
    <View style={styles.container}>
      <FlatList
        {...viewport.listProps}
        testID="message-list"
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={query.hasNextPage && !query.isFetching ? loadOlderPage : undefined}
        onEndReachedThreshold={1}
        style={!viewport.isPositioned && styles.hiddenList}
        ListFooterComponent={
          query.hasNextPage && <PageStatus direction="older" request={olderRequest} />
        }
      />
      <TopFade />
      <LatestMessageButton viewport={viewport} unreadCount={chat.unreadCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hiddenList: { opacity: 0 },
});
