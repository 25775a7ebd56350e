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

const PRIVATE_QUOTATION = { id: null, senderId: null, sequence: null, isRemoved: false, body: '' };

function createViewer({ clock }, user) {
  const today = formatLocalDate(clock.now(), user.timeZone);
  return { guardianId: user.id, today, locale: user.locale };
}

function formatProfileSummary({ photoId, ...fields }) {
  return { ...fields, photo: photoId && formatPhoto({ id: photoId, isClear: false }) };
}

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
    readSequence: row.readSequence,
    unreadCount: row.unreadCount,
  };
}

// The fields are listed, so that one added for the members does not reach a guardian by accident.
function formatSharedMessage(message) {
  return {
    id: message.id,
    senderId: message.senderId,
    sequence: message.sequence,
    type: message.type,
    body: message.body,
    guardian: message.guardian,
    replyTo: message.replyTo && (message.isQuotationShared ? message.replyTo : PRIVATE_QUOTATION),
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
  const rows = await findSharedMessages(context.database, {
    shareId: chatRow.shareId,
    beforeSequence,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  return {
    chat: formatSharedChat(chatRow),
    messages: rows.slice(0, MESSAGE_PAGE_SIZE).reverse().map(formatSharedMessage),
    hasMore: rows.length > MESSAGE_PAGE_SIZE,
  };
}

/** Moves the guardian's own position. The members receive nothing. */
export async function markSharedChatRead(context, user, { matchId, upToSequence }) {
  await getSharedChatRow(context, user, matchId);
  const share = { matchId, guardianId: user.id };
  await context.database.runTransaction(async transaction => {
    const position = await updateReadSequence(transaction, { ...share, upToSequence });
    if (!position) {
      return;
    }
    if (!position.hasLaterMessage) {
      await deleteChatNotification(transaction, share);
    }
    emitSharedChatChanged(context, transaction, share);
  });
}
