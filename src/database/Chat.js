import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators/index.js';
import { JSON_OPTIONS, sanitizeList, sanitizeObject } from './jsonFields.js';

/** An active match. Its id is the match's id. */
export class Chat extends Model {
  static table = 'chats';

  @field('member_id') memberId;
  @json('member', sanitizeObject, JSON_OPTIONS) member;
  @json('shared_priorities', sanitizeList, JSON_OPTIONS) sharedPriorities;
  @field('created_at') createdAt;
  // Every change up to this version of the match has been applied.
  @field('version') version;
  // The member has not opened the chat, read in it or written to it.
  @field('is_new') isNew;
  // These two negate the match's fields, since a migrated row starts with false.
  @field('is_unavailable') isUnavailable;
  @field('hides_own_photos') hidesOwnPhotos;
  // `{memberId, relationship, firstSequence}` for each guardian who can read the chat.
  @json('guardians', sanitizeList, JSON_OPTIONS) guardians;
  @json('last_message', sanitizeObject, JSON_OPTIONS) lastMessage;
  @field('unread_count') unreadCount;
  // No message up to this sequence is unread.
  @field('read_sequence') readSequence;
  // The other member has read every message up to this sequence.
  @field('member_read_sequence') memberReadSequence;
  // The upToId of a message:read that the server has not acknowledged.
  @field('pending_read_id') pendingReadId;
  @field('draft') draft;
  // The record id of the message that the draft replies to.
  @field('draft_reply_id') draftReplyId;
}
