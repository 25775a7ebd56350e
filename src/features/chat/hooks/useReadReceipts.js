import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useChatClient } from '../ChatProvider.jsx';
import { findFirstReceived } from '../messageDisplay.js';

// A receipt covers every earlier message. It therefore skips none, unless the member goes to the end.
function getSeenSequence(chat, { messages, newestSequence }, { scrollZone, visibleRange }) {
  if (scrollZone === 'end') {
    return newestSequence;
  }
  const firstUnread = findFirstReceived(messages, chat.readSequence + 1);
  const isConsecutive = firstUnread?.sequence >= visibleRange.first;
  return isConsecutive ? Math.min(visibleRange.last, newestSequence) : 0;
}

/**
 * Marks the messages of `chat` as read as they come into `viewport`, while the screen is focused and
 * the app is in the foreground.
 */
export function useReadReceipts(chat, messageWindow, viewport) {
  const { crashReporter } = useServices();
  const { markChatRead } = useChatClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isReading = isFocused && isForeground && messageWindow.canMarkRead;
  const seenSequence = getSeenSequence(chat, messageWindow, viewport);
  const { unreadCount } = chat;
  const previousUnreadCountRef = useRef(messageWindow.initialUnreadCount);

  const readMessages = useEffectEvent(() => {
    const addedCount = unreadCount - previousUnreadCountRef.current;
    previousUnreadCountRef.current = unreadCount;
    // Messages that arrive together, as after a return to the app, may not fit on the screen.
    if (addedCount > 1 && viewport.scrollZone !== 'history') {
      messageWindow.moveToFirstUnread();
    } else if (unreadCount > 0 && seenSequence > chat.readSequence) {
      markChatRead(chat.id, seenSequence).catch(crashReporter.recordError);
    }
  });

  useEffect(() => {
    if (isReading) {
      readMessages();
    }
  }, [isReading, seenSequence, unreadCount]);
}
