import { Q } from '@nozbe/watermelondb';
import { findRecord, prepareChanges } from '../../../database/records.js';
import { writeRecord } from './localChanges.js';

function queryChatMessages(database, matchId) {
  return database.get('messages').query(Q.where('match_id', matchId));
}

async function findMemberRecord(collection, memberId) {
  const [record] = await collection.query(Q.where('member_id', memberId)).fetch();
  return record;
}

/** Deletes the chat with `memberId`. Its unsent messages stay, without quotations, as an EndedChat. */
export function endChat(database, memberId) {
  return database.write(async () => {
    const chat = await findMemberRecord(database.get('chats'), memberId);
    if (!chat) {
      return;
    }
    const messages = await queryChatMessages(database, chat.id).fetch();
    const endedChat =
      messages.some(message => message.status !== 'sent') &&
      database.get('ended_chats').prepareCreate(record => {
        record._raw.id = chat.id;
        Object.assign(record, { memberId, member: { ...chat.member, photo: null } });
      });
    await database.batch([
      endedChat,
      chat.prepareDestroyPermanently(),
      ...messages.map(message =>
        message.status === 'sent'
          ? message.prepareDestroyPermanently()
          : prepareChanges(message, { replyTo: null }),
      ),
    ]);
  });
}

/** Deletes the active or ended chat with `memberId`, with all of its messages. */
export function deleteChat(database, memberId) {
  return database.write(async () => {
    const chat =
      (await findMemberRecord(database.get('chats'), memberId)) ??
      (await findMemberRecord(database.get('ended_chats'), memberId));
    if (chat) {
      const records = [chat, ...(await queryChatMessages(database, chat.id).fetch())];
      await database.batch(records.map(record => record.prepareDestroyPermanently()));
    }
  });
}

/** Deletes a queued message that the server stored before the match ended, and an emptied EndedChat. */
export function deleteDeliveredMessage(database, recordId) {
  return writeRecord(database.get('messages'), recordId, async message => {
    if (message.status === 'pending') {
      const isLast = (await queryChatMessages(database, message.matchId).fetchCount()) === 1;
      const endedChat = isLast && (await findRecord(database.get('ended_chats'), message.matchId));
      const records = [message, endedChat].filter(Boolean);
      await database.batch(records.map(record => record.prepareDestroyPermanently()));
    }
  });
}
