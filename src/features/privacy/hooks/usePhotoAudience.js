import { useAvailableChats } from '../../chat/hooks/useAvailableChats.js';

/**
 * Returns a result for QueryContent whose `data` is `{revealedChats, hiddenChats}`: the matches who
 * see the member's photos clear, and those who see them blurred. A suspended match sees neither.
 */
export function usePhotoAudience() {
  const { data: chats, ...status } = useAvailableChats();
  const audience = chats && {
    revealedChats: chats.filter(chat => !chat.hidesOwnPhotos),
    hiddenChats: chats.filter(chat => chat.hidesOwnPhotos),
  };
  return { ...status, data: audience };
}
