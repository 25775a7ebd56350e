import { createLogger } from './createLogger.js';
import { createDatabase } from './database/createDatabase.js';
import { findUserByIdentifier, updateUserRole } from './features/moderation/queries.js';

const USAGE = 'Usage: DATABASE_URL=<url> npm run moderator -- <grant|revoke> <user id or subject>';
const ROLES_BY_ACTION = new Map([
  ['grant', 'moderator'],
  ['revoke', 'member'],
]);

async function assignRole(database, identifier, role) {
  const user = await findUserByIdentifier(database, identifier);
  if (!user) {
    throw new Error(`No account has the user id or sign-in subject ${identifier}`);
  }
  await updateUserRole(database, user.id, role);
  process.stdout.write(`User ${user.id} has the role ${role}\n`);
}

async function runCommand([action, identifier], databaseUrl) {
  const role = ROLES_BY_ACTION.get(action);
  if (!role || !identifier || !databaseUrl) {
    throw new Error(USAGE);
  }
  const logger = createLogger('warn');
  const database = createDatabase({ databaseUrl, maxConnectionCount: 1, logger });
  try {
    await assignRole(database, identifier, role);
  } finally {
    await database.pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2), process.env.DATABASE_URL);
} catch (error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
}
