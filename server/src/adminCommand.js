import { checkConfiguration } from './admin/checkConfiguration.js';
import { deleteMemberAccount, describeMember, grantMemberPremium } from './admin/memberCommands.js';
import { printResult } from './admin/printResult.js';
import { readConfig } from './config.js';
import { createProductionServices } from './createProductionServer.js';
import { createServer } from './createServer.js';
import { runWithDatabase } from './database/createDatabase.js';
import { assertMigrated } from './database/migrateDatabase.js';

const USAGE = `Usage, with the server's settings in the environment:
  npm run admin -- check-configuration
  npm run admin -- find-member <support ID>
  npm run admin -- grant-premium <support ID> <days>
  npm run admin -- delete-account <support ID>`;

async function runChecks(config, services) {
  const { isValid, report } = await checkConfiguration(config, services);
  process.exitCode = isValid ? 0 : 1;
  return report;
}

// The server does not listen. Its context carries the command's events to the member's phones.
function createMemberCommand(runAction) {
  return async (config, services, commandArguments) => {
    const { databaseUrl, databaseTimeoutMs: timeoutMs } = config;
    await runWithDatabase({ databaseUrl, timeoutMs, logger: services.logger }, assertMigrated);
    const server = await createServer(config, services);
    try {
      return await runAction(server.context, ...commandArguments);
    } finally {
      await server.close();
    }
  };
}

const COMMANDS = new Map([
  ['check-configuration', { argumentCount: 0, run: runChecks }],
  ['find-member', { argumentCount: 1, run: createMemberCommand(describeMember) }],
  ['grant-premium', { argumentCount: 2, run: createMemberCommand(grantMemberPremium) }],
  ['delete-account', { argumentCount: 1, run: createMemberCommand(deleteMemberAccount) }],
]);

async function runCommand([commandName, ...commandArguments]) {
  const command = COMMANDS.get(commandName);
  if (command?.argumentCount !== commandArguments.length) {
    throw new Error(USAGE);
  }
  const config = readConfig({ ...process.env, LOG_LEVEL: 'error' });
  return command.run(config, createProductionServices(config), commandArguments);
}

await printResult(runCommand(process.argv.slice(2)));
