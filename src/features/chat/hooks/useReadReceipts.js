import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useChatClient } from '../ChatProvider.jsx';

/** Marks `chat` as read while its latest message is on screen and the app is in the foreground. */
export function useReadReceipts(chat, isLatestMessageShown) {
  const { crashReporter } = useServices();
  const { markChatRead } = useChatClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isReading = isFocused && isForeground && isLatestMessageShown;

  useEffect(() => {
    if (isReading && chat.unreadCount > 0) {
      markChatRead(chat.id).catch(crashReporter.recordError);
    }
  }, [chat, crashReporter, isReading, markChatRead]);
}
