import { Q } from '@nozbe/watermelondb';
import { findRecord, prepareChanges } from '../../../database/records.js';

/**
 * Creates the writer of what the server reports to `userId`. A report can arrive twice or out of
 * order, so a message is replaced only by a higher version of itself.
 */
export function createChatCache(database, userId) {
  const chatCollection = database.get('chats');
  const messageCollection = database.get('messages');

  function convertMessage(message) {
    return {
      matchId: message.matchId,
      clientId: message.clientId,
      isOwn: message.senderId === userId,
      status: 'sent',
      serverId: message.id,
      sequence: message.sequence,
      version: message.version,
      body: message.body,
      labels: message.labels,
      isRemoved: message.isRemoved,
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
    return values.version > record.version ? prepareChanges(record, values) : null;
  }

  function summarizeMessages(chat, messages) {
    let { lastMessage, memberReadSequence } = chat;
    for (const message of messages) {
      const isLater = message.sequence > (lastMessage?.sequence ?? 0);
      const isUpdate =
        message.id === lastMessage?.serverId && message.version > lastMessage.version;
      if (isLater || isUpdate) {
        lastMessage = convertMessage(message);
      }
      if (message.senderId === userId && message.readAt) {
        memberReadSequence = Math.max(memberReadSequence, message.sequence);
      }
    }
    return { lastMessage, memberReadSequence };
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
      const clientIds = messages.map(message => message.clientId);
      const cachedRecords = await messageCollection
        .query(Q.where('client_id', Q.oneOf(clientIds)), Q.where('match_id', matchId))
        .fetch();
      await database.batch([
        ...messages.map(message => prepareMessage(convertMessage(message), cachedRecords)),
        prepareChanges(chat, { ...summarizeMessages(chat, messages), ...getChatChanges(chat) }),
      ]);
      return chat.version;
    });
  }

  // A new chat starts at the match's version with its last message. The rest is older history.
  function prepareNewChat(match) {
    const messages = match.lastMessage ? [match.lastMessage] : [];
    const chat = chatCollection.prepareCreate(record => {
      record._raw.id = match.id;
      Object.assign(record, summarizeMessages(record, messages), {
        memberId: match.member.userId,
        member: match.member,
        sharedPriorities: match.sharedPriorities,
        createdAt: Date.parse(match.createdAt),
        version: match.version,
        oldestSequence: match.lastMessage?.sequence ?? 1,
        unreadCount: match.unreadCount,
      });
    });
    return [chat, ...messages.map(message => prepareMessage(convertMessage(message), []))];
  }

  function prepareProfileUpdate(chat, { member, sharedPriorities }) {
    const hasChanged =
      JSON.stringify([member, sharedPriorities]) !==
      JSON.stringify([chat.member, chat.sharedPriorities]);
    return hasChanged ? [prepareChanges(chat, { member, sharedPriorities })] : [];
  }

  return {
    findChat: matchId => findRecord(chatCollection, matchId),
    listChats: () => chatCollection.query().fetch(),

    /** Adds the chats of new `matches`, and updates the member's profile in the others. */
    storeMatches: matches =>
      database.write(async () => {
        const chats = await chatCollection.query().fetch();
        const chatsById = new Map(chats.map(chat => [chat.id, chat]));
        await database.batch(
          matches.flatMap(match => {
            const chat = chatsById.get(match.id);
            return chat ? prepareProfileUpdate(chat, match) : prepareNewChat(match);
          }),
        );
      }),

    /** Deletes the chat with `memberId`, with its messages, pending queue and draft. */
    deleteChat: memberId =>
      database.write(async () => {
        const [chat] = await chatCollection.query(Q.where('member_id', memberId)).fetch();
        if (chat) {
          const messages = await messageCollection.query(Q.where('match_id', chat.id)).fetch();
          const records = [chat, ...messages];
          await database.batch(records.map(record => record.prepareDestroyPermanently()));
        }
      }),

    /** Stores a message from an event or an ack. The version advances only if it is the next one. */
    storeMessage: (message, { isNew }) =>
      writeChat(message.matchId, [message], chat => {
        if (message.version !== chat.version + 1) {
          return {};
        }
        // A resent message is broadcast in its current state, and was then counted earlier.
        const hasChanged = message.readAt || message.isRemoved || message.reactions.length > 0;
        const isUnread = isNew && !hasChanged && message.senderId !== userId;
        return { version: message.version, unreadCount: chat.unreadCount + (isUnread ? 1 : 0) };
      }),

    storeReadReceipt: receipt =>
      writeChat(receipt.matchId, [], chat => {
        if (receipt.previousVersion !== chat.version) {
          return {};
        }
        const { version, unreadCount, upToSequence } = receipt;
        return receipt.readerId === userId
          ? { version, unreadCount }
          : { version, memberReadSequence: Math.max(chat.memberReadSequence, upToSequence) };
      }),

    // Only the last page advances the version: a message that was created within an earlier page's
    // versions, and changed since, is in a later page.
    storeChangePage: (matchId, { messages, hasMore, version, unreadCount }) =>
      writeChat(matchId, messages, chat =>
        hasMore || version < chat.version ? {} : { version, unreadCount },
      ),

    storeHistoryPage: (matchId, { messages, hasMore }) =>
      writeChat(matchId, messages, chat => ({
        oldestSequence: hasMore ? Math.min(chat.oldestSequence, messages[0].sequence) : 1,
      })),
  };
}
