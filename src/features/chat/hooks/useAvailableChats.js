import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useSynchronizationStatus } from './useSynchronizationStatus.js';

const QUERY_CLAUSES = [Q.where('is_unavailable', false), Q.sortBy('created_at', Q.desc)];

/** Returns a result for QueryContent whose `data` lists the available chats, newest first. */
export function useAvailableChats() {
  const { database } = useChatClient();
  const status = useSynchronizationStatus();
  const chats = useRecords(useMemo(() => database.get('chats').query(QUERY_CLAUSES), [database]));
  // An empty cache means "no chats" only once the server has confirmed it.
  const isKnown = chats?.length > 0 || status.hasSucceeded;
  return { ...status, data: isKnown ? chats : undefined };
}
