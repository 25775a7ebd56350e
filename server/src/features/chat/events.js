import {
  newMessageSchema,
  reactionSchema,
  readReceiptSchema,
  typingSchema,
} from '@wiama/common/schemas/chat.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { markMessagesRead, relayTyping, sendMessage, setReaction } from './service.js';

function createTypingHandler(eventName) {
  return {
    eventName,
    schema: typingSchema,
    handleEvent: (context, userId, { matchId }) =>
      relayTyping(context, userId, { matchId, eventName }),
  };
}

export const chatEventHandlers = [
  { eventName: SOCKET_EVENTS.messageSend, schema: newMessageSchema, handleEvent: sendMessage },
  {
    eventName: SOCKET_EVENTS.messageRead,
    schema: readReceiptSchema,
    handleEvent: markMessagesRead,
  },
  { eventName: SOCKET_EVENTS.reactionSet, schema: reactionSchema, handleEvent: setReaction },
  createTypingHandler(SOCKET_EVENTS.typingStart),
  createTypingHandler(SOCKET_EVENTS.typingStop),
];
