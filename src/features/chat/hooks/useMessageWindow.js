import { Q } from '@nozbe/watermelondb';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useHistoryRequest } from '../api.js';
import { useChatClient } from '../ChatProvider.jsx';
import { compareMessages } from '../messageDisplay.js';
import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

function getPageStart(beforeSequence) {
  return Math.max(beforeSequence - MESSAGE_PAGE_SIZE, 1);
}

/**
 * Returns the chat's unsent messages and its last page, newest first. `showOlderMessages` adds a
 * page, which comes from the server only if it is not cached.
 */
export function useMessageWindow(chat) {
  const { database } = useChatClient();
  const lastSequence = chat.lastMessage?.sequence ?? 0;
  const [requestedSequence, setRequestedSequence] = useState(getPageStart(lastSequence + 1));
  const firstSequence = Math.max(requestedSequence, chat.oldestSequence);
  const isPageMissing = requestedSequence < firstSequence;
  const historyRequest = useHistoryRequest(chat, isPageMissing);

  const query = useMemo(() => {
    const isInWindow = Q.or(Q.where('sequence', Q.gte(firstSequence)), Q.where('sequence', null));
    return database.get('messages').query(Q.where('match_id', chat.id), isInWindow);
  }, [chat.id, database, firstSequence]);
  const records = useRecords(query);
  const messages = useMemo(() => records && [...records].sort(compareMessages), [records]);

  function showOlderMessages() {
    if (!isPageMissing) {
      setRequestedSequence(getPageStart(firstSequence));
    }
  }

  return { messages, hasOlderMessages: firstSequence > 1, historyRequest, showOlderMessages };
}
