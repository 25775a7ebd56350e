import { appSchema, tableSchema } from '@nozbe/watermelondb';

// A change here needs a higher version and a step in migrations.js.
export const schema = appSchema({
  version: 2,
  tables: [
    tableSchema({
      name: 'chats',
      columns: [
        { name: 'member_id', type: 'string' },
        { name: 'member', type: 'string' },
        { name: 'shared_priorities', type: 'string' },
        { name: 'created_at', type: 'number' },
        { name: 'version', type: 'number' },
        // Unused. WatermelonDB cannot drop a column.
        { name: 'oldest_sequence', type: 'number' },
        { name: 'last_message', type: 'string', isOptional: true },
        { name: 'unread_count', type: 'number' },
        { name: 'member_read_sequence', type: 'number' },
        { name: 'pending_read_id', type: 'string', isOptional: true },
        { name: 'draft', type: 'string' },
        { name: 'read_sequence', type: 'number' },
        { name: 'is_new', type: 'boolean' },
        { name: 'is_unavailable', type: 'boolean' },
        { name: 'hides_own_photos', type: 'boolean' },
        { name: 'draft_reply_id', type: 'string', isOptional: true },
        { name: 'guardians', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'messages',
      columns: [
        { name: 'match_id', type: 'string', isIndexed: true },
        { name: 'client_id', type: 'string', isIndexed: true },
        { name: 'is_own', type: 'boolean' },
        { name: 'status', type: 'string', isIndexed: true },
        { name: 'queue_index', type: 'number' },
        { name: 'server_id', type: 'string', isOptional: true },
        { name: 'sequence', type: 'number', isOptional: true },
        { name: 'version', type: 'number' },
        { name: 'body', type: 'string' },
        { name: 'labels', type: 'string', isOptional: true },
        { name: 'is_removed', type: 'boolean' },
        { name: 'reactions', type: 'string', isOptional: true },
        { name: 'pending_reaction', type: 'string', isOptional: true, isIndexed: true },
        { name: 'created_at', type: 'number' },
        { name: 'type', type: 'string', isOptional: true },
        { name: 'reply_to', type: 'string', isOptional: true },
        { name: 'contact_details', type: 'string', isOptional: true },
        { name: 'guardian', type: 'string', isOptional: true },
        { name: 'last_seen_sequence', type: 'number', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'ended_chats',
      columns: [
        { name: 'member_id', type: 'string' },
        { name: 'member', type: 'string' },
      ],
    }),
  ],
});
