import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators/index.js';
import { JSON_OPTIONS, sanitizeObject } from './jsonFields.js';

/** A match that ended while it had unsent messages, which stay. Its id is the match's id. */
export class EndedChat extends Model {
  static table = 'ended_chats';

  @field('member_id') memberId;
  @json('member', sanitizeObject, JSON_OPTIONS) member;
}
