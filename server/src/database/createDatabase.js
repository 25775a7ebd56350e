import { createPool } from './createPool.js';
import { isConnectionError } from './isConnectionError.js';

const DEFAULT_TIMEOUT_MS = 10 * 60_000;

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}

function renameColumns(row, columns) {
  const renamedRow = {};
  for (const { name, key } of columns) {
    renamedRow[key] = row[name];
  }
  return renamedRow;
}

function createQueryMethods(connection) {
  async function queryRows(statement, values) {
    const { fields, rows } = await connection.query(statement, values);
    const columns = fields.map(({ name }) => ({ name, key: convertToCamelCase(name) }));
    return rows.map(row => renameColumns(row, columns));
  }

  return {
    /** Resolves to every row, with camelCase keys. */
    queryRows,
    /** Resolves to the first row, or null. */
    queryRow: async (statement, values) => (await queryRows(statement, values))[0] ?? null,
    /** Resolves to the number of affected rows. */
    executeStatement: async (statement, values) =>
      (await connection.query(statement, values)).rowCount,
  };
}

// release(error) destroys a connection, which also rolls back its transaction.
async function rollBackAndRelease(connection, error) {
  if (isConnectionError(error)) {
    connection.release(error);
  } else {
    await connection.query('ROLLBACK').then(() => connection.release(), connection.release);
  }
}

/**
 * Creates the database handle. It and its transactions have the same query methods, so a query
 * function takes either as its `client`. A statement is SQL text, or `{name, text}` to have it
 * planned once for each connection. Name only those whose best plan is the same for all values.
 * The default `timeoutMs` is for work that no request waits for.
 */
export function createDatabase({ timeoutMs = DEFAULT_TIMEOUT_MS, logger, ...poolOptions }) {
  const pool = createPool({ ...poolOptions, timeoutMs, logger });

  /**
   * Runs `callback(transaction)` at READ COMMITTED and resolves to its result. An effect passed to
   * `transaction.runAfterCommit`, such as a socket event, runs only if the transaction commits. Its
   * failure is logged, because the change is stored whatever becomes of the effect.
   */
  async function runTransaction(callback) {
    const connection = await pool.connect();
    const effects = [];
    let result;
    try {
      await connection.query('BEGIN');
      result = await callback({
        ...createQueryMethods(connection),
        connection,
        runAfterCommit: effect => effects.push(effect),
      });
      await connection.query('COMMIT');
      connection.release();
    } catch (error) {
      await rollBackAndRelease(connection, error);
      throw error;
    }
    for (const runEffect of effects) {
      try {
        await runEffect();
      } catch (error) {
        logger.error({ err: error }, 'Effect after commit failed');
      }
    }
    return result;
  }

  return { ...createQueryMethods(pool), pool, runTransaction };
}

/** Resolves to the result of `callback(database)` on a small pool, which it then closes. */
export async function runWithDatabase(poolOptions, callback) {
  const database = createDatabase({ ...poolOptions, maxConnectionCount: 2 });
  try {
    return await callback(database);
  } finally {
    await database.pool.end();
  }
}
