import { Q } from '@nozbe/watermelondb';
import { updateRecord } from '../../../database/records.js';
import { createRetryingTask } from '../../../services/createRetryingTask.js';
import { deleteDeliveredMessage } from './endedChats.js';
import { writeRecord } from './localChanges.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/**
 * Creates the task that sends the stored messages, reactions and read receipts. It waits for each
 * ack before the next event, and a transient error repeats the same event, so nothing is reordered.
 */
export function createPendingQueue({ database, transport, synchronizer, taskOptions }) {
  const chatCollection = database.get('chats');
  const messageCollection = database.get('messages');
  const task = createRetryingTask(flushQueue, taskOptions);

  /** Resolves to `{ack}`, or to `{refusal}` if the server refuses the event permanently. */
  async function deliverEvent(eventName, payload) {
    try {
      return { ack: await transport.sendEvent(eventName, payload) };
    } catch (error) {
      if (error.isTransient) {
        throw error;
      }
      // The usual cause is a match that has ended.
      synchronizer.requestSynchronization();
      return { refusal: error };
    }
  }

  async function sendMessage({ id, matchId, type, body, clientId, replyTo, lastSeenSequence }) {
    const payload = {
      matchId,
      type: type ?? 'text',
      body,
      clientId,
      replyToId: replyTo?.serverId,
      // Null in a message that 1.0.0 queued.
      lastSeenSequence: lastSeenSequence ?? 0,
    };
    const { ack: message, refusal } = await deliverEvent(SOCKET_EVENTS.messageSend, payload);
    if (message) {
      await synchronizer.receiveNewMessage(message);
    } else if (refusal.fields?.clientId === 'already_sent') {
      await deleteDeliveredMessage(database, id);
    } else {
      await writeRecord(messageCollection, id, async record => {
        if (record.status === 'pending') {
          await updateRecord(record, { status: 'failed' });
        }
      });
    }
  }

  async function sendReaction({ id, serverId, pendingReaction: { emoji } }) {
    const { ack: reaction } = await deliverEvent(SOCKET_EVENTS.reactionSet, {
      messageId: serverId,
      emoji,
    });
    if (reaction) {
      await synchronizer.receiveChangedMessage(reaction.message);
    }
    await writeRecord(messageCollection, id, async record => {
      // The member can choose another emoji while this one is in flight.
      if (record.pendingReaction.emoji === emoji) {
        await updateRecord(record, { pendingReaction: null });
      }
    });
  }

  async function sendReadReceipt({ id: matchId, pendingReadId: upToId }) {
    const { ack: receipt } = await deliverEvent(SOCKET_EVENTS.messageRead, { matchId, upToId });
    if (receipt) {
      await synchronizer.receiveReadReceipt(receipt);
    }
    await writeRecord(chatCollection, matchId, async chat => {
      if (chat.pendingReadId === upToId) {
        await updateRecord(chat, { pendingReadId: null });
      }
    });
  }

  async function sendRecords(query, sendRecord) {
    // Outside a reader, a query fails if it finds a record that a writer has not cached yet.
    for (const record of await database.read(() => query.fetch())) {
      await sendRecord(record);
    }
  }

  async function flushQueue() {
    await sendRecords(
      messageCollection.query(Q.where('status', 'pending'), Q.sortBy('queue_index')),
      sendMessage,
    );
    await sendRecords(
      messageCollection.query(Q.where('pending_reaction', Q.notEq(null))),
      sendReaction,
    );
    await sendRecords(
      chatCollection.query(Q.where('pending_read_id', Q.notEq(null))),
      sendReadReceipt,
    );
  }

  return task;
}
