import { isSameDay } from 'date-fns/isSameDay';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useToday } from '../../../services/useToday.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useListViewport } from '../hooks/useListViewport.js';
import { useQuotationHighlight } from '../hooks/useQuotationHighlight.js';
import { useReadReceipts } from '../hooks/useReadReceipts.js';
import { findFirstReceived } from '../messageDisplay.js';
import { ChatStart, PageStatus } from './HistoryStatus.jsx';
import { MessageRow } from './MessageRow.jsx';

function LatestMessageButton({ unreadCount, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const unreadLabel = unreadCount > 0 && t('chat.list.unreadCount', { count: unreadCount });
  return (
    <IconButton
      iconName="chevron-down"
      label={[t('chat.history.scrollToLatest'), unreadLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.latestButton}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

/**
 * The list is inverted, so an older page is appended and moves nothing that is on screen. It opens
 * at the window's anchor, so its `key` must be `messageWindow.listKey`. `ref` has `scrollToLatest`.
 */
export function MessageList({ ref, chat, messageWindow, onOpenSheet }) {
  const { colors, styles } = useTheme(createStyles);
  const { anchor, messages, hasOlder, hasNewer, historyRequest } = messageWindow;
  const today = useToday();
  const firstUnread = anchor?.type === 'unread' && findFirstReceived(messages, anchor.sequence);
  const targetSequence = (firstUnread || anchor)?.sequence;
  const targetIndex = messages.findIndex(message => message.sequence === targetSequence);
  const viewport = useListViewport(messageWindow, targetIndex);
  const { scrollToLatest, scrollZone, visibleRange } = viewport;
  const { highlightedSequence, showQuotation } = useQuotationHighlight(messageWindow, visibleRange);
  useReadReceipts(chat, messageWindow, viewport);
  useImperativeHandle(ref, () => ({ scrollToLatest }));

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
      <Gradient
        isVertical
        colors={[colors.background, colors.backgroundTransparent]}
        style={styles.topFade}
      />
      {(scrollZone === 'history' || (scrollZone === 'nearEnd' && chat.unreadCount > 0)) && (
        <LatestMessageButton unreadCount={chat.unreadCount} onPress={scrollToLatest} />
      )}
    </View>
  );
}

const createStyles = colors => ({
  container: { flex: 1 },
  hiddenList: { opacity: 0 },
  topFade: { height: SPACING.m },
  latestButton: {
    ...SHADOWS.control,
    position: 'absolute',
    end: SPACING.m,
    bottom: SPACING.s,
    borderRadius: RADII.pill,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.s,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
});
