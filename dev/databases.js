import os from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL or its default, optionally with another `databaseName` on that server. */
export function getDatabaseUrl(databaseName) {
  const defaultUser = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);
  const url = new URL(
    process.env.DATABASE_URL ?? `postgres://${defaultUser}@127.0.0.1:5432/wiama_dev`,
  );
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

/** Resolves to the result of `callback(client)` on a new connection, which it then closes. */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

function executeStatement(databaseUrl, statement) {
  return runWithClient(databaseUrl, client => client.query(statement));
}

export async function checkDatabaseServer() {
  await executeStatement(getDatabaseUrl('postgres'), 'SELECT 1');
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_CODE) {
      throw error;
    }
    await executeStatement(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  await executeStatement(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)}`,
  );
}
