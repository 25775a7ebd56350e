import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';

const IS_UNSEEN = Q.or(Q.where('unread_count', Q.gt(0)), Q.where('is_new', true));

/**
 * Returns the `newChats` that the member has not opened, and the `badgeCount` of the Chats tab: the
 * unread messages, plus one for each new chat without any.
 */
export function useUnseenChats() {
  const { database } = useChatClient();
  const chats = useRecords(useMemo(() => database.get('chats').query(IS_UNSEEN), [database])) ?? [];
  return {
    newChats: chats.filter(chat => chat.isNew),
    badgeCount: chats.reduce((total, chat) => total + Math.max(chat.unreadCount, 1), 0),
  };
}
