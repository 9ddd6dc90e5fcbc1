import { createDatabase } from '../../src/database/createDatabase';
import { migrateSchema, NewerSchemaError } from '../../src/database/migrate';
import { openMemoryConnection } from '../support/memoryConnection';

const INSERT_PROFILE = "INSERT INTO profile (id, birth_date) VALUES (1, '1990-05-10')";
const SELECT_TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name";

async function openEmptyDatabase() {
  return createDatabase(await openMemoryConnection());
}

test('creates the six tables', async () => {
  const database = await openEmptyDatabase();

  const rows = await database.readRows(SELECT_TABLES);

  expect(rows.map((row) => row.name)).toEqual([
    'calendar_events',
    'calendar_sources',
    'directory_entries',
    'family_members',
    'important_days',
    'profile',
  ]);
});

test('rejects a newer schema and leaves the file unchanged', async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync('CREATE TABLE future (value); PRAGMA user_version = 99');
  const originalBytes = connection.exportFileBytes();

  await expect(createDatabase(connection)).rejects.toBeInstanceOf(NewerSchemaError);

  expect(connection.exportFileBytes()).toEqual(originalBytes);
});

test('rejects a file that is not a database', async () => {
  const connection = await openMemoryConnection(new Uint8Array(4096).fill(7));

  await expect(createDatabase(connection)).rejects.toThrow('not a database');
});

test('applies only pending migrations', async () => {
  const connection = await openMemoryConnection();
  const migrations = ['CREATE TABLE first (value)', 'CREATE TABLE second (value)'];
  await migrateSchema(connection, migrations.slice(0, 1));

  await migrateSchema(connection, migrations);

  expect(await connection.getAllAsync(SELECT_TABLES)).toEqual([
    { name: 'first' },
    { name: 'second' },
  ]);
});

test('rolls back every migration when one fails', async () => {
  const connection = await openMemoryConnection();

  const migration = migrateSchema(connection, ['CREATE TABLE first (value)', 'INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.getAllAsync(SELECT_TABLES)).toEqual([]);
});

test('runs overlapping transactions one after another', async () => {
  const database = await openEmptyDatabase();

  await Promise.all([
    database.runTransaction((connection) => connection.runAsync(INSERT_PROFILE)),
    database.runTransaction((connection) =>
      connection.runAsync('UPDATE profile SET week_start = 6'),
    ),
  ]);

  expect(await database.readRows('SELECT week_start FROM profile')).toEqual([{ week_start: 6 }]);
});

test('hides a transaction that later fails from a concurrent read', async () => {
  const database = await openEmptyDatabase();
  const transaction = database.runTransaction(async (connection) => {
    await connection.runAsync(INSERT_PROFILE);
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('interrupted');
  });

  const rows = database.readRows('SELECT * FROM profile');

  await expect(transaction).rejects.toThrow('interrupted');
  expect(await rows).toEqual([]);
});

test.each([
  ['an unknown week start', 'INSERT INTO profile (id, week_start) VALUES (1, 3)'],
  ['an empty name', "INSERT INTO family_members VALUES ('a', '', '', '1990-05-10', 0, '', '', '')"],
  [
    'an end date before the date',
    "INSERT INTO important_days VALUES ('a', 'A', 'trip', '2027-02-02', '2027-02-01', 0, 0, '', '', '')",
  ],
  [
    'an event without a source',
    "INSERT INTO calendar_events VALUES ('a', 'none', 'a', 'A', '2027-02-02', NULL, 1, NULL)",
  ],
])('refuses %s', async (_description, sql) => {
  const database = await openEmptyDatabase();

  const transaction = database.runTransaction((connection) => connection.runAsync(sql));

  await expect(transaction).rejects.toThrow('constraint failed');
});
