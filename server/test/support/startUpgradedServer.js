import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  runWithClient,
} from '../../../dev/databases.js';
import { createHttpClient } from './clients.js';
import { startTestServer } from './startTestServer.js';

export const RELEASE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/release-1.0.0');

function readReleaseFile(fileName) {
  return fs.readFile(path.join(RELEASE_DIRECTORY, fileName), 'utf8');
}

/** `{recordedAt, matchId, endedMatchId, members}`, with the id and refresh token of each member. */
export const RELEASE_MANIFEST = JSON.parse(await readReleaseFile('manifest.json'));
/** The bodies that 1.0.0 returned, by member and path, without the `url` of photos. */
export const RELEASE_RESPONSES = JSON.parse(await readReleaseFile('responses.json'));

/** Resolves to the rows of each of the application's tables, by table name. */
export async function readAllTables(connection) {
  const tables = await connection.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await connection.query(
      `SELECT to_jsonb(item) AS content FROM public.${pg.escapeIdentifier(tablename)} item`,
    );
    rowsByTable[tablename] = rows.map(row => row.content);
  }
  return rowsByTable;
}

async function restoreDatabase(databaseUrl, statements) {
  await createDatabaseIfMissing(databaseUrl);
  return runWithClient(databaseUrl, async client => {
    for (const fileName of ['schema.sql', 'rows.sql', 'constraints.sql']) {
      await client.query(await readReleaseFile(fileName));
    }
    for (const statement of statements) {
      await client.query(statement);
    }
    // pg-boss follows PostgreSQL's clock, which a test cannot set to recordedAt.
    await client.query(
      `UPDATE pgboss.job SET start_after = now(), keep_until = now() + (keep_until - start_after)`,
    );
    return readAllTables(client);
  });
}

/**
 * Starts the current server on the database and media directory that 1.0.0 wrote, with its clock at
 * the time of the recording. `releasedRowsByTable` holds the rows before any migration.
 * The SQL `statements` run on the released schema first.
 */
export async function startUpgradedServer({ statements = [] } = {}) {
  const databaseUrl = getDatabaseUrl(`wiama_test_${randomBytes(6).toString('hex')}`);
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'wiama-media-'));
  await fs.cp(path.join(RELEASE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });
  const releasedRowsByTable = await restoreDatabase(databaseUrl, statements);
  const server = await startTestServer({ config: { databaseUrl, mediaDirectory } });
  server.clock.setTime(RELEASE_MANIFEST.recordedAt);

  return {
    ...server,
    releasedRowsByTable,
    /** Continues the session that the member `name` opened on 1.0.0. */
    async resumeSession(name) {
      const member = RELEASE_MANIFEST.members[name];
      const { refreshToken } = member;
      const { data } = await server.http.post('/auth/refresh', { refreshToken });
      const getAccessToken = () => data.accessToken;
      return { ...member, getAccessToken, http: createHttpClient(server.url, getAccessToken) };
    },
    async close() {
      try {
        await server.close();
      } finally {
        await dropDatabase(databaseUrl);
        await fs.rm(mediaDirectory, { recursive: true });
      }
    },
  };
}
