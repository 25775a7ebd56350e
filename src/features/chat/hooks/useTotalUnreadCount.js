import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';

export function useTotalUnreadCount() {
  const { database } = useChatClient();
  const unreadChats = useRecords(
    useMemo(() => database.get('chats').query(Q.where('unread_count', Q.gt(0))), [database]),
  );
  return (unreadChats ?? []).reduce((total, chat) => total + chat.unreadCount, 0);
}
