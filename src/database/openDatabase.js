import { Database } from '@nozbe/watermelondb';
import { Chat } from './Chat.js';
import { EndedChat } from './EndedChat.js';
import { Message } from './Message.js';
import { migrations } from './migrations.js';
import { schema } from './schema.js';

/** Opens the database of `userId`. No account can read another's, even if a wipe is interrupted. */
export function openDatabase({ createDatabaseAdapter, crashReporter }, userId) {
  const adapter = createDatabaseAdapter({
    dbName: `chats-${userId}`,
    schema,
    migrations,
    onSetUpError: crashReporter.recordError,
  });
  return new Database({ adapter, modelClasses: [Chat, EndedChat, Message] });
}
