import { isSameDay } from 'date-fns/isSameDay';
import { useImperativeHandle } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/useToday.js';
import { isWithheldFromGuardian } from '../guardianDisplay.js';
import { useListViewport } from '../hooks/useListViewport.js';
import { useQuotationHighlight } from '../hooks/useQuotationHighlight.js';
import { useReadReceipts } from '../hooks/useReadReceipts.js';
import { findFirstReceived } from '../messageDisplay.js';
import { ChatStart, PageStatus } from './HistoryStatus.jsx';
import { LatestMessageButton } from './LatestMessageButton.jsx';
import { MessageRow } from './MessageRow.jsx';
import { TopFade } from './TopFade.jsx';

/**
 * The list is inverted, so an older page is appended and moves nothing that is on screen. It opens
 * at the window's anchor, so its `key` must be `messageWindow.listKey`. `ref` has `scrollToLatest`.
 */
export function MessageList({ ref, chat, messageWindow, onOpenSheet }) {
  const { anchor, messages, hasOlder, hasNewer, historyRequest } = messageWindow;
  const today = useToday();
  const firstUnread = anchor?.type === 'unread' && findFirstReceived(messages, anchor.sequence);
  const targetSequence = (firstUnread || anchor)?.sequence;
  const targetIndex = messages.findIndex(message => message.sequence === targetSequence);
  const viewport = useListViewport(messageWindow, targetIndex);
  const { highlightedSequence, showQuotation } = useQuotationHighlight(messageWindow, viewport);
  useReadReceipts(chat, messageWindow, viewport);
  useImperativeHandle(ref, () => ({ scrollToLatest: viewport.scrollToLatest }));

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index + 1];
    const isFirstOfDay = !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt);
    const isDelivered = message.isOwn && message.status === 'sent';
    return (
      <MessageRow
        message={message}
        memberName={chat.member.firstName}
        isReadOnly={chat.isUnavailable}
        isFirstOfDay={isFirstOfDay}
        isFirstUnread={message === firstUnread}
        isHighlighted={message.sequence === highlightedSequence}
        isWithheld={isWithheldFromGuardian(message, chat.guardians)}
        today={today}
        isRead={isDelivered && message.sequence <= chat.memberReadSequence}
        onOpenSheet={onOpenSheet}
        onShowQuotation={showQuotation}
      />
    );
  }

  const newerStatus = hasNewer && anchor && (
    <PageStatus direction="newer" request={messageWindow.isNewerMissing ? historyRequest : null} />
  );
  const olderStatus = hasOlder && (
    <PageStatus direction="older" request={messageWindow.isOlderMissing ? historyRequest : null} />
  );

  return (
    <View style={styles.container}>
      <FlatList
        {...viewport.listProps}
        testID="message-list"
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={messageWindow.showOlderPage}
        onEndReachedThreshold={1}
        windowSize={11}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={!viewport.isPositioned && styles.hiddenList}
        // A header is always present, because FlatList counts it in the index of the row that it
        // keeps in place.
        ListHeaderComponent={<View>{newerStatus}</View>}
        ListFooterComponent={olderStatus || <ChatStart matchedAt={chat.createdAt} />}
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
