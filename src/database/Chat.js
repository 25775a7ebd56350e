import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators/index.js';
import { createJsonField, defineFields } from './defineFields.js';

/** An active match. Its id is the match's id. */
export class Chat extends Model {
  static table = 'chats';
}

defineFields(Chat, {
  memberId: field('member_id'),
  member: createJsonField('member'),
  sharedPriorities: createJsonField('shared_priorities'),
  createdAt: field('created_at'),
  // Every change up to this version of the match has been applied.
  version: field('version'),
  // Every message from this sequence onwards is cached.
  oldestSequence: field('oldest_sequence'),
  lastMessage: createJsonField('last_message'),
  unreadCount: field('unread_count'),
  // The other member has read every message up to this sequence.
  memberReadSequence: field('member_read_sequence'),
  // The upToId of a message:read that the server has not acknowledged.
  pendingReadId: field('pending_read_id'),
  draft: field('draft'),
});
