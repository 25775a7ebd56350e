import pg from 'pg';

function convertToColumnName(key) {
  return pg.escapeIdentifier(key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));
}

/** Inserts `row`, an object with camelCase keys, into `tableName` and resolves to the new row. */
export function insertRow(client, tableName, row) {
  const columnNames = Object.keys(row).map(convertToColumnName);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  return client.queryRow(
    `INSERT INTO ${pg.escapeIdentifier(tableName)} (${columnNames.join(', ')})
     VALUES (${placeholders.join(', ')})
     RETURNING *`,
    Object.values(row),
  );
}
