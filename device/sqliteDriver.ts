import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver, SqlParameters } from './types';

function prefixParameters(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

export function createSqliteDriver(databaseName: string): SqliteDriver {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
      return {
        executeScript: (sql) => database.execAsync(sql),
        runStatement: async (sql, parameters) => (await database.runAsync(sql, prefixParameters(parameters))).changes,
        getRows: (sql, parameters) => database.getAllAsync(sql, prefixParameters(parameters)),
        isInTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
      };
    },
  };
}
