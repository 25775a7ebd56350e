import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { assertSessionPooling } from '../database/assertSessionPooling.js';
import { runWithDatabase } from '../database/createDatabase.js';
import { assertMigrated } from '../database/migrateDatabase.js';
import { describeError } from '../describeError.js';
import { discoverProvider } from '../features/auth/createIdentityVerifier.js';
import { findQueueStatistics } from '../features/moderation/queueQueries.js';
import { countModerators } from './queries.js';

const MIN_MODERATOR_COUNT = 2;
const PROBE_CONTENT = 'Written by check-configuration';
const GRANT_COMMAND = 'npm run moderator -- grant <support ID>';

async function checkDatabase({ database }) {
  await assertSessionPooling(database);
  await assertMigrated(database);
  return 'writable and migrated';
}

async function checkStorage({ config, storage }) {
  const prefix = `check-${randomUUID()}/`;
  await storage.writeFile(`${prefix}probe`, Buffer.from(PROBE_CONTENT));
  try {
    const stream = await storage.openFile(`${prefix}probe`);
    if (!stream || (await readText(stream)) !== PROBE_CONTENT) {
      throw new Error('A written file could not be read back');
    }
  } finally {
    await storage.deletePrefix(prefix);
  }
  return config.s3 ? `bucket ${config.s3.bucket}` : path.resolve(config.mediaDirectory);
}

async function checkIssuer({ config }) {
  const { issuer, keySet } = await discoverProvider(config.oidc.issuer);
  await keySet.reload();
  if (keySet.jwks().keys.length === 0) {
    throw new Error(`${issuer} publishes no signing key`);
  }
  return issuer;
}

function checkOperator({ config }) {
  const { name, email } = config.operator;
  if (!name || !email) {
    throw new Error(`${name ? 'OPERATOR_EMAIL' : 'OPERATOR_NAME'} is not set`);
  }
  return `${name} <${email}>`;
}

async function checkModerators({ database }) {
  const { moderatorCount, femaleCount } = await countModerators(database);
  const summary = `${moderatorCount}, of whom ${femaleCount} with an approved female profile`;
  if (moderatorCount < MIN_MODERATOR_COUNT || femaleCount === 0) {
    throw new Error(summary);
  }
  return summary;
}

async function checkQueues({ database }) {
  const counts = (await findQueueStatistics(database))
    .filter(row => row.unassignableCount > 0)
    .map(row => `${row.unassignableCount} in ${row.queue}`);
  if (counts.length > 0) {
    throw new Error(`No moderator may take ${counts.join(', ')}`);
  }
  return 'a moderator may take each item';
}

// `runCheck` resolves to what it found, or throws what is wrong.
const CHECKS = [
  {
    name: 'database',
    runCheck: checkDatabase,
    advice: 'Set DATABASE_URL to an existing, writable database, and start the server once.',
  },
  {
    name: 'storage',
    runCheck: checkStorage,
    advice:
      'Correct MEDIA_DIRECTORY or the S3_ settings. The server writes, reads, lists and deletes.',
  },
  {
    name: 'issuer',
    runCheck: checkIssuer,
    advice: "Set OIDC_ISSUER to the provider's issuer URL, and let this machine reach it.",
  },
  {
    name: 'operator',
    runCheck: checkOperator,
    advice: 'Set OPERATOR_NAME and OPERATOR_EMAIL, which the public legal pages show.',
  },
  {
    name: 'moderators',
    runCheck: checkModerators,
    needsDatabase: true,
    advice: `Appoint at least two, one of them a woman with an approved profile: ${GRANT_COMMAND}`,
  },
  {
    name: 'queues',
    runCheck: checkQueues,
    needsDatabase: true,
    advice: `Appoint a woman who has not matched with, blocked or reported members: ${GRANT_COMMAND}`,
  },
];

async function runChecks(context) {
  const failedNames = [];
  const lines = [];
  for (const { name, runCheck, needsDatabase, advice } of CHECKS) {
    if (needsDatabase && failedNames.includes('database')) {
      lines.push(`SKIP ${name}: needs the database`);
      continue;
    }
    try {
      lines.push(`OK   ${name}: ${await runCheck(context)}`);
    } catch (error) {
      failedNames.push(name);
      lines.push(`FAIL ${name}: ${describeError(error)}`, `     ${advice}`);
    }
  }
  return { isValid: failedNames.length === 0, report: lines.join('\n') };
}

/** Runs every check, whichever fail. Resolves to `{isValid, report}`. */
export function checkConfiguration(config, { logger, storage }) {
  const { databaseUrl, databaseTimeoutMs: timeoutMs } = config;
  return runWithDatabase({ databaseUrl, timeoutMs, logger }, database =>
    runChecks({ config, database, storage }),
  );
}
