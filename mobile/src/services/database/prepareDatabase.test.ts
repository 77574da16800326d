import { prepareDatabase } from './prepareDatabase';

import { SqlJsDatabase } from '~test/fakes/SqlJsDatabase';

const CREATE_TABLES = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

let database: SqlJsDatabase;

beforeEach(async () => {
  database = await SqlJsDatabase.create();
  await prepareDatabase(database, [CREATE_TABLES]);
});

it.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['busy_timeout', 5_000],
  ['journal_mode', 'wal'],
  ['auto_vacuum', 1],
])('sets %s on a database that it opens again', async (pragma, expectedValue) => {
  database.reopen();

  await prepareDatabase(database, [CREATE_TABLES]);

  const [row] = await database.getAllAsync<object>(`PRAGMA ${pragma}`, []);
  expect(Object.values(row)).toEqual([expectedValue]);
});

it('applies each missing migration once', async () => {
  const migrations = [CREATE_TABLES, 'INSERT INTO parents DEFAULT VALUES'];

  await prepareDatabase(database, migrations);
  await prepareDatabase(database, migrations);

  expect(database.countRows('parents')).toBe(2);
});

it('keeps the child rows when a migration rebuilds their parent table', async () => {
  database.reopen();
  const rebuildParents = `
    CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
    INSERT INTO new_parents (id) SELECT id FROM parents;
    DROP TABLE parents;
    ALTER TABLE new_parents RENAME TO parents;`;

  await prepareDatabase(database, [CREATE_TABLES, rebuildParents]);

  expect(database.countRows('children')).toBe(1);
});

it('leaves the file untouched when a later migration fails', async () => {
  const contentBefore = database.exportFile();
  const migrations = [CREATE_TABLES, 'DELETE FROM children', 'DROP TABLE missing'];

  await expect(prepareDatabase(database, migrations)).rejects.toThrow('no such table: missing');
  expect(database.exportFile()).toEqual(contentBefore);
});

it('refuses a newer schema and leaves the file untouched', async () => {
  await database.execAsync('PRAGMA user_version = 2');
  const contentBefore = database.exportFile();

  await expect(prepareDatabase(database, [CREATE_TABLES])).rejects.toThrow('version 2 is newer');
  expect(database.exportFile()).toEqual(contentBefore);
});
