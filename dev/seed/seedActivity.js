import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import {
  markMessagesRead,
  sendMessage,
  setReaction,
} from '../../server/src/features/chat/service.js';
import { setPhotoAccess } from '../../server/src/features/matches/photoAccess.js';
import { unmatchMember } from '../../server/src/features/matches/service.js';
import { CONVERSATIONS } from './conversations.js';
import { insertMatch } from './insertMatch.js';
import { insertRow } from './insertRow.js';

const INCOMING_LIKE_COUNT = 7;
const OWN_SWIPE_ACTIONS = ['superlike', 'like', 'pass', 'like', 'pass'];
const MESSAGE_INTERVAL_MINUTES = 4;

async function seedConversation(
  context,
  userId,
  otherUserId,
  { ageMinutes, hidesOwnPhotos, unreadCount, messages, unmatchMessageId },
) {
  const matchedAt = addMinutes(context.clock.now(), -ageMinutes);
  const matchId = await insertMatch(context.database, [userId, otherUserId], matchedAt);
  if (hidesOwnPhotos) {
    await setPhotoAccess(context, userId, { matchId, isGranted: false });
  }
  const messageIds = [];

  for (const [messageIndex, { isOwn, body, emoji, replyToIndex }] of messages.entries()) {
    const [senderId, recipientId] = isOwn ? [userId, otherUserId] : [otherUserId, userId];
    const sentAt = addMinutes(matchedAt, (messageIndex + 1) * MESSAGE_INTERVAL_MINUTES);
    const pastContext = { ...context, clock: { now: () => sentAt } };
    const clientId = `seed-${messageIndex}`;
    const replyToId = messageIds[replyToIndex];
    const message = await sendMessage(pastContext, senderId, {
      matchId,
      body,
      clientId,
      replyToId,
    });
    messageIds.push(message.id);
    if (messageIndex < messages.length - unreadCount) {
      await markMessagesRead(pastContext, recipientId, { matchId, upToId: message.id });
    }
    if (emoji) {
      await setReaction(pastContext, recipientId, { messageId: message.id, emoji });
    }
  }
  if (unmatchMessageId) {
    await unmatchMember(context, otherUserId, { matchId, unmatchMessageId });
  }
}

/** Gives `userId` conversations, incoming likes and own swipes with the first of `candidateIds`. */
export async function seedActivity(context, { userId, role }, candidateIds) {
  // A moderator may not take a report on a member with whom they have matched.
  const isIncluded = conversation => role !== 'moderator' || !conversation.isReported;
  for (const [conversationIndex, conversation] of CONVERSATIONS.entries()) {
    if (isIncluded(conversation)) {
      await seedConversation(context, userId, candidateIds[conversationIndex], conversation);
    }
  }
  const likerIds = candidateIds.slice(CONVERSATIONS.length).slice(0, INCOMING_LIKE_COUNT);
  for (const [likerIndex, fromUser] of likerIds.entries()) {
    await insertRow(context.database, 'swipes', {
      fromUser,
      toUser: userId,
      action: likerIndex === 0 ? 'superlike' : 'like',
      createdAt: addMinutes(context.clock.now(), -90 * likerIndex),
    });
  }
  const swipedIds = candidateIds.slice(CONVERSATIONS.length + INCOMING_LIKE_COUNT);
  for (const [swipeIndex, action] of OWN_SWIPE_ACTIONS.entries()) {
    await insertRow(context.database, 'swipes', {
      fromUser: userId,
      toUser: swipedIds[swipeIndex],
      action,
      createdAt: subDays(context.clock.now(), swipeIndex + 1),
    });
  }
}
