import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../../chat/ChatProvider.jsx';
import { useSynchronizationStatus } from '../../chat/hooks/useSynchronizationStatus.js';

// A suspended member, whose chat is unavailable, receives no photo at all.
const AVAILABLE_CHATS = [Q.where('is_unavailable', false), Q.sortBy('created_at', Q.desc)];

/**
 * Returns a result for QueryContent whose `data` is `{revealedChats, hiddenChats}`: the matches who
 * see the member's photos clear, and those who see them blurred.
 */
export function usePhotoAudience() {
  const { database } = useChatClient();
  const status = useSynchronizationStatus();
  const chats = useRecords(useMemo(() => database.get('chats').query(AVAILABLE_CHATS), [database]));
  // An empty cache means "nobody" only once the server has confirmed it.
  const isKnown = chats && (chats.length > 0 || status.hasSucceeded);
  if (!isKnown) {
    return { ...status, data: undefined };
  }
  const revealedChats = chats.filter(chat => !chat.hidesOwnPhotos);
  const hiddenChats = chats.filter(chat => chat.hidesOwnPhotos);
  return { ...status, data: { revealedChats, hiddenChats } };
}
