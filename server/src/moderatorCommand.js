import { getUndeletedMember } from './admin/getMember.js';
import { printResult } from './admin/printResult.js';
import { updateUserRole } from './admin/queries.js';
import { createLogger } from './createLogger.js';
import { runWithDatabase } from './database/createDatabase.js';
import { assertMigrated } from './database/migrateDatabase.js';

const USAGE =
  'Usage: DATABASE_URL=<url> npm run moderator -- <grant|revoke> <support ID, user id or subject>';
const ROLES_BY_ACTION = new Map([
  ['grant', 'moderator'],
  ['revoke', 'member'],
]);

async function runCommand([action, ...identifiers], databaseUrl) {
  const role = ROLES_BY_ACTION.get(action);
  if (!role || identifiers.length !== 1 || !databaseUrl) {
    throw new Error(USAGE);
  }
  return runWithDatabase({ databaseUrl, logger: createLogger('warn') }, async database => {
    await assertMigrated(database);
    const { userId } = await getUndeletedMember(database, identifiers[0]);
    await updateUserRole(database, userId, role);
    return `User ${userId} has the role ${role}`;
  });
}

await printResult(runCommand(process.argv.slice(2), process.env.DATABASE_URL));
