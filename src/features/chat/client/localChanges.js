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

/**
 * The last sequence of `chat` up to which the phone has missed no event, and so no guardian's
 * notice. A message that arrived past a version gap does not count.
 */
async function getLastSeenSequence(chat) {
  const [message] = await chat.database
    .get('messages')
    .query(
      Q.where('match_id', chat.id),
      Q.where('sequence', Q.notEq(null)),
      Q.where('version', Q.lte(chat.version)),
      Q.sortBy('sequence', Q.desc),
      Q.take(1),
    )
    .fetch();
  return message?.sequence ?? 0;
}

async function getQueueFields(chat) {
  return {
    status: 'pending',
    queueIndex: await getNextQueueIndex(chat.database),
    lastSeenSequence: await getLastSeenSequence(chat),
  };
}

function preparePendingMessage(chat, values) {
  return chat.database.get('messages').prepareCreate(record => {
    // WatermelonDB gives each record a random id.
    Object.assign(record, { ...values, matchId: chat.id, clientId: record.id, isOwn: true });
  });
}

/** Queues `body`, with the draft's quotation, and clears the draft, in one transaction. */
export function enqueueMessage(database, matchId, body) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    const quotedMessage =
      chat.draftReplyId && (await database.get('messages').find(chat.draftReplyId));
    const replyTo = quotedMessage && createQuotation(quotedMessage);
    const message = preparePendingMessage(chat, { ...(await getQueueFields(chat)), body, replyTo });
    await database.batch(message, prepareChanges(chat, { draft: '', draftReplyId: null }));
  });
}

/** Queues a contact card. The server replaces its content with the details that it has saved. */
export function enqueueContactCard(database, matchId, { relationship, phoneNumber }) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    const message = preparePendingMessage(chat, {
      ...(await getQueueFields(chat)),
      type: 'guardian_contact',
      body: phoneNumber,
      guardian: { relationship, phoneNumber },
    });
    await database.batch(message);
  });
}

/** Moves a failed message to the end of the pending queue. It keeps its clientId. */
export function requeueMessage(database, recordId) {
  return writeRecord(database.get('messages'), recordId, async message => {
    const chat = await findRecord(database.get('chats'), message.matchId);
    if (chat && message.status === 'failed') {
      await updateRecord(message, await getQueueFields(chat));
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
