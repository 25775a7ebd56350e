import { isSameDay } from 'date-fns/isSameDay';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useToday } from '../../../services/useToday.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useReadReceipts } from '../hooks/useReadReceipts.js';
import { HistoryStatus } from './HistoryStatus.jsx';
import { MessageRow } from './MessageRow.jsx';

// Within this offset the list follows new messages. Beyond it, it keeps its position.
const FOLLOW_OFFSET = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_OFFSET };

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

/** The list is inverted, so an older page is appended and moves nothing that is on screen. */
export function MessageList({ ref, chat, messageWindow, onSelectMessage }) {
  const { colors, styles } = useTheme(createStyles);
  const { messages, hasOlderMessages, historyRequest, showOlderMessages } = messageWindow;
  const today = useToday();
  const listRef = useRef(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  useReadReceipts(chat, isAtLatest);

  const scrollToLatest = () => listRef.current.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index + 1];
    const isFirstOfDay = !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt);
    const isDelivered = message.isOwn && message.status === 'sent';
    return (
      <MessageRow
        message={message}
        memberName={chat.member.firstName}
        isFirstOfDay={isFirstOfDay}
        today={today}
        isRead={isDelivered && message.sequence <= chat.memberReadSequence}
        onSelect={onSelectMessage}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={messages}
        renderItem={renderMessage}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={event => setIsAtLatest(event.nativeEvent.contentOffset.y <= FOLLOW_OFFSET)}
        onEndReached={showOlderMessages}
        onEndReachedThreshold={1}
        windowSize={11}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <HistoryStatus
            matchedAt={chat.createdAt}
            hasOlderMessages={hasOlderMessages}
            request={historyRequest}
          />
        }
      />
      <Gradient
        isVertical
        colors={[colors.background, colors.backgroundTransparent]}
        style={styles.topFade}
      />
      {!isAtLatest && (
        <LatestMessageButton unreadCount={chat.unreadCount} onPress={scrollToLatest} />
      )}
    </View>
  );
}

const createStyles = colors => ({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.m },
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
