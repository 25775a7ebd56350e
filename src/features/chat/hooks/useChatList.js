import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';
import { queryUnsentMessages } from '../client/localChanges.js';
import { compareMessages } from '../messageDisplay.js';

function groupChats(chats, unsentMessages) {
  const newestUnsentMessages = [...unsentMessages].sort(compareMessages);
  const newMatches = [];
  const conversations = [];
  for (const chat of chats) {
    const lastMessage =
      newestUnsentMessages.find(message => message.matchId === chat.id) ?? chat.lastMessage;
    if (lastMessage) {
      conversations.push({ chat, lastMessage });
    } else {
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
  const unsentMessages = useRecords(useMemo(() => queryUnsentMessages(database), [database]));
  return useMemo(
    () => chats && unsentMessages && groupChats(chats, unsentMessages),
    [chats, unsentMessages],
  );
}
