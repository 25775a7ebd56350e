import { Q } from '@nozbe/watermelondb';
import { findRecord, prepareChanges, updateRecord } from '../../../database/records.js';

export function queryUnsentMessages(database) {
  return database.get('messages').query(Q.where('status', Q.oneOf(['pending', 'failed'])));
}

/** Returns what a reply stores of the message that it quotes. */
export function createQuotation({ serverId, sequence, isOwn, isRemoved, body }) {
  return { serverId, sequence, isOwn, isRemoved, body };
}

/** Caps the server's unread count, which does not include a receipt that is still queued. */
export function limitUnreadCount({ unreadCount, lastMessage }, readSequence) {
  const laterMessageCount = Math.max((lastMessage?.sequence ?? 0) - readSequence, 0);
  return Math.min(unreadCount, laterMessageCount);
}

async function getNextQueueIndex(database) {
  const [lastMessage] = await queryUnsentMessages(database)
    .extend(Q.sortBy('queue_index', Q.desc), Q.take(1))
    .fetch();
  return (lastMessage?.queueIndex ?? 0) + 1;
}

/** Runs `callback(record)` in a writer, unless the record was deleted with its chat. */
export function writeRecord(collection, id, callback) {
  return collection.database.write(async () => {
    const record = await findRecord(collection, id);
    if (record) {
      await callback(record);
    }
  });
}

/** Queues `body`, with the draft's quotation, and clears the draft, in one transaction. */
export function enqueueMessage(database, matchId, body) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    const messageCollection = database.get('messages');
    const queueIndex = await getNextQueueIndex(database);
    const quotedMessage = chat.draftReplyId && (await messageCollection.find(chat.draftReplyId));
    const message = messageCollection.prepareCreate(record => {
      // WatermelonDB gives each record a random id.
      const clientId = record.id;
      Object.assign(record, {
        matchId,
        clientId,
        body,
        replyTo: quotedMessage && createQuotation(quotedMessage),
        queueIndex,
        isOwn: true,
        status: 'pending',
      });
    });
    await database.batch(message, prepareChanges(chat, { draft: '', draftReplyId: null }));
  });
}

/** Moves a failed message to the end of the pending queue. It keeps its clientId. */
export function requeueMessage(database, recordId) {
  return writeRecord(database.get('messages'), recordId, async message => {
    if (message.status === 'failed') {
      const queueIndex = await getNextQueueIndex(database);
      await updateRecord(message, { status: 'pending', queueIndex });
    }
  });
}

export function deleteFailedMessage(database, recordId) {
  return writeRecord(database.get('messages'), recordId, async message => {
    if (message.status === 'failed') {
      await message.destroyPermanently();
    }
  });
}

export function enqueueReaction(database, recordId, emoji) {
  return writeRecord(database.get('messages'), recordId, message =>
    updateRecord(message, { pendingReaction: { emoji } }),
  );
}

/** Marks the chat as read through `readSequence`, if that message is cached. */
export function enqueueReadReceipt(database, matchId, readSequence) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    const [message] = await database
      .get('messages')
      .query(Q.where('match_id', matchId), Q.where('sequence', readSequence))
      .fetch();
    if (message && readSequence > chat.readSequence) {
      const unreadCount = limitUnreadCount(chat, readSequence);
      await updateRecord(chat, { readSequence, unreadCount, pendingReadId: message.serverId });
    }
  });
}

export function updateChat(database, matchId, values) {
  return writeRecord(database.get('chats'), matchId, chat => updateRecord(chat, values));
}

export function saveDraft(database, matchId, draft) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    if (chat.draft !== draft) {
      await updateRecord(chat, { draft });
    }
  });
}
