import { useChatClient } from '../ChatProvider.jsx';
import { useWriteErrorHandler } from './useWriteErrorHandler.js';

/** Returns `startReply(message)`, which makes the chat's draft a reply to `message`. */
export function useReplyStarter() {
  const { saveDraftReply } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  return message => saveDraftReply(message.matchId, message.id).catch(handleWriteError);
}
