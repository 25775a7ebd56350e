import { createPool } from './createPool.js';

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

/**
 * Creates the database handle. It and its transactions have the same query methods, so a query
 * function takes either as its `client`. A statement is SQL text, or `{name, text}` to have it
 * planned once for each connection. Name only those whose best plan is the same for all values.
 */
export function createDatabase(poolOptions) {
  const pool = createPool(poolOptions);

  /**
   * Runs `callback(transaction)` at READ COMMITTED and resolves to its result. An effect passed to
   * `transaction.runAfterCommit`, such as a socket event, runs only if the transaction commits.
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
      // release(error) destroys a connection that could not roll back.
      await connection.query('ROLLBACK').then(() => connection.release(), connection.release);
      throw error;
    }
    for (const runEffect of effects) {
      await runEffect();
    }
    return result;
  }

  return { ...createQueryMethods(pool), pool, runTransaction };
}
