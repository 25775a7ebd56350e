import { logger } from '@nozbe/watermelondb/utils/common/index.js';
import {
  createSqliteFile,
  RELEASED_USER_ID,
  restoreReleasedSqliteFile,
} from '../../test/releasedPhoneData.js';
import { openDatabase } from '../database/openDatabase.js';

logger.silence();

async function migrateFile({ createDatabaseAdapter }) {
  const crashReporter = { recordError: jest.fn() };
  const database = openDatabase({ createDatabaseAdapter, crashReporter }, RELEASED_USER_ID);
  // The first query waits for the migrations.
  await database.get('chats').query().fetchCount();
  expect(crashReporter.recordError).not.toHaveBeenCalled();
}

function readSchema(connection) {
  const readNames = statement => connection.prepare(statement).pluck().all().sort();
  return {
    version: connection.pragma('user_version', { simple: true }),
    objectNames: readNames('SELECT name FROM sqlite_master'),
    columnNames: readNames(
      `SELECT item.name || '.' || field.name
       FROM sqlite_master item, pragma_table_info(item.name) field`,
    ),
  };
}

describe('migrating a 1.0.0 SQLite database', () => {
  it.each([
    ['chats', 1],
    ['messages', 5],
  ])('keeps every value in %s', async (tableName, rowCount) => {
    const file = restoreReleasedSqliteFile();
    const readRows = () =>
      file.runWithConnection(connection =>
        connection.prepare(`SELECT * FROM ${tableName} ORDER BY id`).all(),
      );
    const releasedRows = readRows();

    await migrateFile(file);

    expect(releasedRows).toHaveLength(rowCount);
    expect(readRows()).toMatchObject(releasedRows);
  });

  it('gives the schema of a new installation', async () => {
    const releasedFile = restoreReleasedSqliteFile();
    const newFile = createSqliteFile();

    await migrateFile(releasedFile);
    await migrateFile(newFile);

    expect(releasedFile.runWithConnection(readSchema)).toEqual(
      newFile.runWithConnection(readSchema),
    );
  });
});
