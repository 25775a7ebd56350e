import { Q } from '@nozbe/watermelondb';
import { findRecord, prepareChanges } from '../../../database/records.js';
import { isGuardianNotice } from '../guardianDisplay.js';
import { deleteChat, endChat } from './endedChats.js';
import { createQuotation, limitUnreadCount, queryUnsentMessages } from './localChanges.js';

/** The fields of a chat that change without a new version of its match. */
function getUnversionedFields(match) {
  return {
    member: match.member,
    sharedPriorities: match.sharedPriorities,
    guardians: match.guardians,
    isUnavailable: !match.isAvailable,
    hidesOwnPhotos: !match.isPhotoAccessGranted,
  };
}

function hasPhotoAccessChanged(chat, match) {
  return chat && chat.member.photo?.isClear !== match.member.photo?.isClear;
}

/**
 * Creates the writer of what the server reports to `userId`. A report can arrive twice or out of
 * order, so a message is never replaced by a lower version of itself.
 */
export function createChatCache(database, userId) {
  const chatCollection = database.get('chats');
  const messageCollection = database.get('messages');

  function convertQuotation({ id, senderId, ...fields }) {
    return createQuotation({ ...fields, serverId: id, isOwn: senderId === userId });
  }

  function convertMessage(message) {
    return {
      ...convertQuotation(message),
      matchId: message.matchId,
      clientId: message.clientId,
      status: 'sent',
      version: message.version,
      type: message.type,
      guardian: message.guardian,
      lastSeenSequence: message.lastSeenSequence,
      replyTo: message.replyTo && convertQuotation(message.replyTo),
      labels: message.labels,
      contactDetails: message.contactDetails,
      reactions: message.reactions,
      createdAt: Date.parse(message.createdAt),
    };
  }

  // A pending message has the clientId of the server's copy, which therefore marks it as sent.
  function prepareMessage(values, cachedRecords) {
    const record = cachedRecords.find(
      ({ clientId, isOwn }) => clientId === values.clientId && isOwn === values.isOwn,
    );
    if (!record) {
      return messageCollection.prepareCreate(newRecord => Object.assign(newRecord, values));
    }
    return values.version >= record.version ? prepareChanges(record, values) : null;
  }

  // The server clears the quotations in the replies that it has. It does not have these yet.
  async function clearUnsentQuotations(removedMessage) {
    const unsentMessages = await queryUnsentMessages(database).fetch();
    await database.batch(
      unsentMessages
        .filter(({ replyTo }) => replyTo?.serverId === removedMessage.id)
        .map(record => prepareChanges(record, { replyTo: convertQuotation(removedMessage) })),
    );
  }

  function summarizeMessages(chat, messages) {
    let { lastMessage, memberReadSequence, readSequence } = chat;
    for (const message of messages) {
      const isLater = message.sequence > (lastMessage?.sequence ?? 0);
      const isUpdate =
        message.id === lastMessage?.serverId && message.version > lastMessage.version;
      if (isLater || isUpdate) {
        lastMessage = convertMessage(message);
      }
      if (message.senderId === userId && message.readAt) {
        memberReadSequence = Math.max(memberReadSequence, message.sequence);
      } else if (message.readAt) {
        readSequence = Math.max(readSequence, message.sequence);
      }
    }
    return { lastMessage, memberReadSequence, readSequence };
  }

  function applyChatChanges(chat, messages, changes) {
    Object.assign(chat, changes);
    Object.assign(chat, summarizeMessages(chat, messages));
    chat.unreadCount = limitUnreadCount(chat, chat.readSequence);
    const hasWritten = chat.lastMessage?.isOwn && !isGuardianNotice(chat.lastMessage);
    // readSequence covers the member's own messages too, and a match can start with guardians' notices.
    chat.isNew &&= chat.readSequence <= chat.guardians.length && !hasWritten;
  }

  /**
   * Stores `messages` and `getChatChanges(chat)` in one transaction. Resolves to the chat's version
   * afterwards, or null if the chat is not cached.
   */
  function writeChat(matchId, messages, getChatChanges) {
    return database.write(async () => {
      const chat = await findRecord(chatCollection, matchId);
      if (!chat) {
        return null;
      }
      for (const message of messages.filter(({ isRemoved }) => isRemoved)) {
        await clearUnsentQuotations(message);
      }
      const clientIds = messages.map(message => message.clientId);
      const cachedRecords = await messageCollection
        .query(Q.where('client_id', Q.oneOf(clientIds)), Q.where('match_id', matchId))
        .fetch();
      await database.batch([
        ...messages.map(message => prepareMessage(convertMessage(message), cachedRecords)),
        chat.prepareUpdate(() => applyChatChanges(chat, messages, getChatChanges(chat))),
      ]);
      return chat.version;
    });
  }

  // A new chat starts at the match's version with its last message. The rest is older history.
  function prepareNewChat(match) {
    const messages = match.lastMessage ? [match.lastMessage] : [];
    const chat = chatCollection.prepareCreate(record => {
      record._raw.id = match.id;
      applyChatChanges(record, messages, {
        ...getUnversionedFields(match),
        memberId: match.member.userId,
        createdAt: Date.parse(match.createdAt),
        version: match.version,
        isNew: !match.isOpened,
        readSequence: match.readSequence,
        unreadCount: match.unreadCount,
      });
    });
    return [chat, ...messages.map(message => prepareMessage(convertMessage(message), []))];
  }

  function prepareChatUpdate(chat, match) {
    const fields = {
      ...getUnversionedFields(match),
      isNew: chat.isNew && !match.isOpened,
      readSequence: Math.max(chat.readSequence, match.readSequence),
    };
    const hasChanged = Object.entries(fields).some(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(chat[name]),
    );
    return hasChanged ? [prepareChanges(chat, fields)] : [];
  }

  return {
    findChat: matchId => findRecord(chatCollection, matchId),
    listChats: () => chatCollection.query().fetch(),
    endChat: memberId => endChat(database, memberId),
    deleteChat: memberId => deleteChat(database, memberId),

    /**
     * Adds the chats of new `matches`, and updates the others. Resolves to those in which the other
     * member's photos have been revealed or hidden.
     */
    storeMatches: matches =>
      database.write(async () => {
        const chats = await chatCollection.query().fetch();
        const chatsById = new Map(chats.map(chat => [chat.id, chat]));
        const changedMatches = matches.filter(match =>
          hasPhotoAccessChanged(chatsById.get(match.id), match),
        );
        await database.batch(
          matches.flatMap(match => {
            const chat = chatsById.get(match.id);
            return chat ? prepareChatUpdate(chat, match) : prepareNewChat(match);
          }),
        );
        return changedMatches;
      }),

    /** Stores a message from an event or an ack. The version advances only if it is the next one. */
    storeMessage: (message, { isNew }) =>
      writeChat(message.matchId, [message], chat => {
        // A resent message is broadcast in its current state. If a read or a removal gave it its
        // version, the synchronisation of the remaining gap brings the unread count.
        const mayLowerUnreadCount = message.isRemoved || (isNew && message.readAt);
        if (message.version !== chat.version + 1 || mayLowerUnreadCount) {
          return {};
        }
        const isUnread = isNew && message.reactions.length === 0 && message.senderId !== userId;
        return { version: message.version, unreadCount: chat.unreadCount + (isUnread ? 1 : 0) };
      }),

    storeReadReceipt: receipt =>
      writeChat(receipt.matchId, [], chat => {
        if (receipt.previousVersion !== chat.version) {
          return {};
        }
        const { version, unreadCount, upToSequence } = receipt;
        return receipt.readerId === userId
          ? { version, unreadCount, readSequence: Math.max(chat.readSequence, upToSequence) }
          : { version, memberReadSequence: Math.max(chat.memberReadSequence, upToSequence) };
      }),

    // Only the last page advances the version: a message that was created within an earlier page's
    // versions, and changed since, is in a later page.
    storeChangePage: (matchId, { messages, hasMore, version, unreadCount }) =>
      writeChat(matchId, messages, chat =>
        hasMore || version < chat.version ? {} : { version, unreadCount },
      ),

    storeHistoryPage: (matchId, { messages }) => writeChat(matchId, messages, () => ({})),
  };
}
