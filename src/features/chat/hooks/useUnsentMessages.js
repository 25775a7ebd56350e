import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';
import { queryUnsentMessages } from '../client/localChanges.js';
import { compareMessages } from '../messageDisplay.js';

/** Returns the unsent messages of every chat, newest first, or undefined while they are read. */
export function useUnsentMessages() {
  const { database } = useChatClient();
  const messages = useRecords(useMemo(() => queryUnsentMessages(database), [database]));
  return useMemo(() => messages && [...messages].sort(compareMessages), [messages]);
}
