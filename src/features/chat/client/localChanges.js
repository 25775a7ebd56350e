import { Q } from '@nozbe/watermelondb';
import { findRecord, prepareChanges, updateRecord } from '../../../database/records.js';

export function queryUnsentMessages(database) {
  return database.get('messages').query(Q.where('status', Q.oneOf(['pending', 'failed'])));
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

/** Adds a message to the pending queue and clears the chat's draft, in one transaction. */
export function enqueueMessage(database, matchId, body) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    const queueIndex = await getNextQueueIndex(database);
    const message = database.get('messages').prepareCreate(record => {
      // WatermelonDB gives each record a random id.
      const clientId = record.id;
      Object.assign(record, {
        matchId,
        clientId,
        body,
        queueIndex,
        isOwn: true,
        status: 'pending',
      });
    });
    await database.batch(message, prepareChanges(chat, { draft: '' }));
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

export function enqueueReadReceipt(database, matchId) {
  return writeRecord(database.get('chats'), matchId, chat =>
    updateRecord(chat, { unreadCount: 0, pendingReadId: chat.lastMessage.serverId }),
  );
}

export function saveDraft(database, matchId, draft) {
  return writeRecord(database.get('chats'), matchId, async chat => {
    if (chat.draft !== draft) {
      await updateRecord(chat, { draft });
    }
  });
}
