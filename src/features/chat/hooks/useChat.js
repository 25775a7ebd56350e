import { useEffect, useState } from 'react';
import { useChatClient } from '../ChatProvider.jsx';
import { useRecord } from './useRecord.js';
import { useSynchronizationStatus } from './useSynchronizationStatus.js';

/**
 * Returns a result for QueryContent whose `data` is the chat, or null if it has ended. Its `member`
 * outlives the chat. A chat opened from a notification may not be cached yet, so a missing one is
 * first looked for on the server.
 */
export function useChat(matchId) {
  const { synchronizer } = useChatClient();
  const status = useSynchronizationStatus();
  const chat = useRecord('chats', matchId);
  const endedChat = useRecord('ended_chats', matchId);
  const [member, setMember] = useState(null);
  const [wasRequested, setWasRequested] = useState(false);
  const cachedMember = (chat ?? endedChat)?.member;
  if (cachedMember && cachedMember !== member) {
    setMember(cachedMember);
  }

  const isUnknown = chat === null && endedChat === null && !member;
  useEffect(() => {
    if (isUnknown) {
      synchronizer.requestSynchronization();
      setWasRequested(true);
    }
  }, [isUnknown, synchronizer]);

  const isAbsentFromServer = wasRequested && !status.isFetching && !status.isError;
  return { ...status, member, data: member || isAbsentFromServer ? chat : undefined };
}
