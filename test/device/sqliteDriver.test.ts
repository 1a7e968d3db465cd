import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteDriver } from '@/device/sqliteDriver';
import type { SqliteConnection, SqlParameters } from '@/device/types';
import { createNativeError } from './createNativeError';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Binds like expo-sqlite on iOS: a key includes its `$`, an unmatched parameter is NULL, and a number is a double. */
function createFakeDatabase() {
  const database = new Database(':memory:');

  function prepareStatement(sql: string, parameters: SqlParameters) {
    const entries = (sql.match(/\$\w+/g) ?? []).map((key) => [key.slice(1), parameters[key] ?? null]);
    return database.prepare(sql).bind(Object.fromEntries(entries));
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => prepareStatement(sql, parameters).run(),
    getAllAsync: async (sql, parameters) => prepareStatement(sql, parameters).all(),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
}

let connection: SqliteConnection;

beforeEach(async () => {
  jest.mocked(openDatabaseAsync).mockReset().mockResolvedValue(createFakeDatabase());
  connection = await createSqliteDriver('palang.db').openConnection();
  await connection.executeScript(`
    CREATE TABLE fees (plate TEXT UNIQUE, amount INTEGER) STRICT;
    INSERT INTO fees VALUES ('B 1', 2000), ('B 2', 5000);`);
});

it('opens a connection that no other caller shares', () => {
  expect(openDatabaseAsync).toHaveBeenCalledWith('palang.db', { useNewConnection: true });
});

it('binds a named parameter in a query', async () => {
  expect(await connection.getRows('SELECT amount FROM fees WHERE plate = $plate', { plate: 'B 2' })).toEqual([
    { amount: 5000 },
  ]);
});

it('binds a number to LIMIT', async () => {
  expect(await connection.getRows('SELECT plate FROM fees ORDER BY plate LIMIT $limit', { limit: 1 })).toEqual([
    { plate: 'B 1' },
  ]);
});

it('stores a number above 2^32 in a STRICT INTEGER column', async () => {
  await connection.runStatement('UPDATE fees SET amount = $amount', { amount: 5_000_000_000 });

  expect(await connection.getRows('SELECT DISTINCT amount, typeof(amount) AS type FROM fees')).toEqual([
    { amount: 5_000_000_000, type: 'integer' },
  ]);
});

it('resolves runStatement to the changed row count', async () => {
  expect(await connection.runStatement('DELETE FROM fees')).toBe(2);
});

it('rejects with the message that names a violated constraint', async () => {
  await expect(connection.runStatement('UPDATE fees SET plate = $plate', { plate: 'B 1' })).rejects.toMatchObject({
    message: 'UNIQUE constraint failed: fees.plate',
  });
});

it.each([
  ['BEGIN IMMEDIATE', true],
  ['BEGIN IMMEDIATE; COMMIT', false],
])('reports isInTransaction after "%s" as %s', async (script, expectedState) => {
  await connection.executeScript(script);

  expect(await connection.isInTransaction()).toBe(expectedState);
});

it('rejects a query after close', async () => {
  await connection.close();

  await expect(connection.getRows('SELECT 1')).rejects.toMatchObject({ message: expect.stringContaining('not open') });
});

it('rejects when the database cannot be opened', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(createNativeError('E_SQLITE_OPEN_DATABASE'));

  await expect(createSqliteDriver('palang.db').openConnection()).rejects.toMatchObject({
    code: 'E_SQLITE_OPEN_DATABASE',
  });
});
