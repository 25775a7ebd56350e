import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';
import { hasConversationStarted } from '../guardianDisplay.js';
import { useUnsentMessages } from './useUnsentMessages.js';

const ENDED_CHAT_FIELDS = { hasEnded: true, unreadCount: 0 };

function groupChats(activeChats, endedChats, unsentMessages) {
  const chats = [...activeChats, ...endedChats.map(chat => ({ ...chat, ...ENDED_CHAT_FIELDS }))];
  // The two tables are observed separately, so a chat can be in both for one render.
  const chatsById = new Map(chats.map(chat => [chat.id, chat]));
  const newMatches = [];
  const conversations = [];
  for (const chat of chatsById.values()) {
    const unsentMessage = unsentMessages.find(message => message.matchId === chat.id);
    if (unsentMessage || hasConversationStarted(chat)) {
      conversations.push({ chat, lastMessage: unsentMessage ?? chat.lastMessage });
    } else if (!chat.hasEnded) {
      newMatches.push(chat);
    }
  }
  newMatches.sort((first, second) => second.createdAt - first.createdAt);
  conversations.sort((first, second) => second.lastMessage.createdAt - first.lastMessage.createdAt);
  return { newMatches, conversations, isEmpty: chats.length === 0 };
}

/** Returns the cached `{newMatches, conversations, isEmpty}`, or undefined while they are read. */
export function useChatList() {
  const { database } = useChatClient();
  const chats = useRecords(useMemo(() => database.get('chats').query(), [database]));
  const endedChats = useRecords(useMemo(() => database.get('ended_chats').query(), [database]));
  const unsentMessages = useUnsentMessages();
  return useMemo(
    () => chats && endedChats && unsentMessages && groupChats(chats, endedChats, unsentMessages),
    [chats, endedChats, unsentMessages],
  );
}
