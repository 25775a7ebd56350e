import {
  addColumns,
  createTable,
  schemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations/index.js';

// Each schema version after the first needs a `{toVersion, steps}` entry. Without one, WatermelonDB
// resets the database on update, which discards unsent messages and drafts.
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        addColumns({
          table: 'chats',
          columns: [
            { name: 'read_sequence', type: 'number' },
            { name: 'is_new', type: 'boolean' },
            { name: 'is_unavailable', type: 'boolean' },
            { name: 'hides_own_photos', type: 'boolean' },
            { name: 'draft_reply_id', type: 'string', isOptional: true },
            { name: 'guardians', type: 'string', isOptional: true },
          ],
        }),
        addColumns({
          table: 'messages',
          columns: [
            { name: 'type', type: 'string', isOptional: true },
            { name: 'reply_to', type: 'string', isOptional: true },
            { name: 'contact_details', type: 'string', isOptional: true },
            { name: 'guardian', type: 'string', isOptional: true },
            { name: 'last_seen_sequence', type: 'number', isOptional: true },
          ],
        }),
        createTable({
          name: 'ended_chats',
          columns: [
            { name: 'member_id', type: 'string' },
            { name: 'member', type: 'string' },
          ],
        }),
      ],
    },
  ],
});
