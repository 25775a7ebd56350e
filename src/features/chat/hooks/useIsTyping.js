import { useStore } from 'zustand';
import { useChatClient } from '../ChatProvider.jsx';

/** Returns whether the other member of `matchId` is typing. */
export function useIsTyping(matchId) {
  return useStore(useChatClient().typing.store, state => state[matchId] === true);
}
