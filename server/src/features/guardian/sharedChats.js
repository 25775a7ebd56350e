import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import {
  findSharedChat,
  findSharedChats,
  findSharedMessages,
  updateReadSequence,
} from './sharedChatQueries.js';
import { emitSharedChatChanged } from './shareEvents.js';
import { deleteChatNotification } from './shareQueries.js';

const PRIVATE_QUOTATION = { senderId: null, isRemoved: false, body: '' };

function createViewer({ clock }, user) {
  const today = formatLocalDate(clock.now(), user.timeZone);
  return { guardianId: user.id, today, locale: user.locale };
}

function formatProfileSummary({ photoId, ...fields }) {
  return { ...fields, photo: photoId && formatPhoto({ id: photoId, isClear: false }) };
}

// A guardian's sequences count from his notice. The match's would reveal the earlier chat's length.
function formatSharedChat(row) {
  return {
    matchId: row.matchId,
    member: { userId: row.memberId, firstName: row.memberFirstName },
    otherMember: {
      userId: row.otherUserId,
      firstName: row.otherFirstName,
      profile: row.otherProfile && formatProfileSummary(row.otherProfile),
    },
    addedAt: row.addedAt,
    lastMessageAt: row.lastMessageAt,
    readSequence: Math.max(row.readSequence - row.earlierMessageCount, 0),
    unreadCount: row.unreadCount,
  };
}

function formatQuotation({ replyTo: { senderId, isRemoved, body }, isQuotationShared }) {
  return isQuotationShared ? { senderId, isRemoved, body } : PRIVATE_QUOTATION;
}

// The fields are listed, so that one added for the members does not reach a guardian by accident.
function formatSharedMessage(message, earlierMessageCount) {
  return {
    id: message.id,
    senderId: message.senderId,
    sequence: message.sequence - earlierMessageCount,
    type: message.type,
    body: message.body,
    guardian: message.guardian,
    replyTo: message.replyTo && formatQuotation(message),
    labels: message.labels,
    isRemoved: message.isRemoved,
    reactions: message.reactions,
    createdAt: message.createdAt,
  };
}

// One error for every cause, so that a guardian cannot tell why his access ended.
async function getSharedChatRow(context, user, matchId) {
  const row = await findSharedChat(context.database, { ...createViewer(context, user), matchId });
  if (!row) {
    throw new ApiError('not_found', 'matchId is none of the chats shared with this guardian');
  }
  return row;
}

export async function listSharedChats(context, user) {
  const rows = await findSharedChats(context.database, createViewer(context, user));
  return { chats: rows.map(formatSharedChat) };
}

/** Returns the page before `beforeSequence` in sequence order, or the last page without it. */
export async function listSharedMessages(context, user, { matchId, beforeSequence }) {
  const chatRow = await getSharedChatRow(context, user, matchId);
  const { shareId, earlierMessageCount } = chatRow;
  const rows = await findSharedMessages(context.database, {
    shareId,
    beforeSequence: beforeSequence && beforeSequence + earlierMessageCount,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  const messages = rows.slice(0, MESSAGE_PAGE_SIZE).reverse();
  return {
    chat: formatSharedChat(chatRow),
    messages: messages.map(message => formatSharedMessage(message, earlierMessageCount)),
    hasMore: rows.length > MESSAGE_PAGE_SIZE,
  };
}

/** Moves the guardian's own position. The members receive nothing. */
export async function markSharedChatRead(context, user, { matchId, upToSequence }) {
  const { earlierMessageCount } = await getSharedChatRow(context, user, matchId);
  const share = { matchId, guardianId: user.id };
  await context.database.runTransaction(async transaction => {
    const position = await updateReadSequence(transaction, {
      ...share,
      upToSequence: upToSequence + earlierMessageCount,
    });
    if (!position) {
      return;
    }
    if (!position.hasLaterMessage) {
      await deleteChatNotification(transaction, share);
    }
    emitSharedChatChanged(context, transaction, share);
  });
}
