import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../../chat/ChatProvider.jsx';

const CLAUSES = [Q.where('is_unavailable', false), Q.sortBy('created_at', Q.desc)];

/** Returns the chats that a guardian can be added to, newest first, or undefined while they load. */
export function useAvailableChats() {
  const { database } = useChatClient();
  return useRecords(useMemo(() => database.get('chats').query(CLAUSES), [database]));
}
