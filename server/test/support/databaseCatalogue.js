/** Resolves to the quoted `{tableName, columnName}` of each column that references users.id. */
export function listUserColumns(database) {
  return database.queryRows(
    `SELECT conrelid::regclass::text AS table_name, quote_ident(attname) AS column_name
     FROM pg_constraint
     JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
     WHERE contype = 'f' AND confrelid = 'users'::regclass`,
  );
}

/** The same for every column of every table, including the job queue's. */
export function listAllColumns(database) {
  return database.queryRows(
    `SELECT relid::regclass::text AS table_name, quote_ident(attname) AS column_name
     FROM pg_stat_user_tables
     JOIN pg_attribute ON attrelid = relid
     WHERE attnum > 0 AND NOT attisdropped`,
  );
}

/** Resolves to those of `columns` in which a value, cast to text, contains one of `texts`. */
export async function findColumnsContaining(database, columns, texts) {
  const matchingColumns = [];
  for (const column of columns) {
    const row = await database.queryRow(
      `SELECT FROM ${column.tableName} WHERE ${column.columnName}::text LIKE ANY ($1) LIMIT 1`,
      [texts.map(text => `%${text}%`)],
    );
    if (row) {
      matchingColumns.push(column);
    }
  }
  return matchingColumns;
}

async function listTablesExcept(client, excludedIdsStatement) {
  const rows = await client.queryRows(
    `SELECT relname AS table_name
     FROM pg_stat_user_tables
     WHERE schemaname = 'public' AND relid NOT IN (${excludedIdsStatement})`,
  );
  return rows.map(row => row.tableName).sort();
}

/** Resolves to the tables that `transaction` has not read, directly or through a view. */
export function listUnreadTables(transaction) {
  return listTablesExcept(
    transaction,
    "SELECT relation FROM pg_locks WHERE pid = pg_backend_pid() AND locktype = 'relation'",
  );
}

/** Resolves to the tables that the deletion of a user row does not cascade to. */
export function listTablesWithoutCascade(database) {
  return listTablesExcept(
    database,
    `WITH RECURSIVE cascaded (id) AS (
       SELECT 'users'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN cascaded ON confrelid = id WHERE confdeltype = 'c'
     )
     TABLE cascaded`,
  );
}
