import { useEffect, useEffectEvent, useState } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useChatClient } from '../ChatProvider.jsx';
import { useWriteErrorHandler } from './useWriteErrorHandler.js';
import { messageBodySchema } from '@wiama/common/schemas/chat.js';

const DRAFT_SAVE_DELAY_MS = 400;

/** Holds the text being written in `chat`, keeps it as a draft, and reports typing. */
export function useComposer(chat) {
  const { crashReporter } = useServices();
  const { saveDraft, sendMessage, typing } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  const isForeground = useIsForeground();
  const [text, setText] = useState(chat.draft);
  const matchId = chat.id;

  const storeDraft = useEffectEvent(() => {
    saveDraft(matchId, text).catch(crashReporter.recordError);
  });
  useEffect(() => {
    const timer = setTimeout(() => storeDraft(), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  // Leaving the screen or the app does not wait for the timer.
  useEffect(() => () => storeDraft(), [isForeground]);
  useEffect(() => () => typing.sendTypingStop(matchId), [matchId, typing]);

  function changeText(newText) {
    setText(newText);
    if (newText) {
      typing.sendTypingStart(matchId);
    } else {
      typing.sendTypingStop(matchId);
    }
  }

  function sendText() {
    changeText('');
    sendMessage(matchId, messageBodySchema.cast(text)).catch(error => {
      setText(laterText => text + laterText);
      handleWriteError(error);
    });
  }

  return { text, canSend: messageBodySchema.isValidSync(text), changeText, sendText };
}
