import Database from 'better-sqlite3';
import type { SqliteDriver } from '@/device/types';

/** Runs the app's real SQL in Node. Like expo-sqlite, it prepares a statement on every call. */
export function createNodeSqliteDriver(databasePath: string = ':memory:'): SqliteDriver {
  return {
    async openConnection() {
      const database = new Database(databasePath);
      // better-sqlite3 enables foreign keys by default, and expo-sqlite does not.
      database.pragma('foreign_keys = OFF');
      return {
        executeScript: async (sql) => void database.exec(sql),
        runStatement: async (sql, parameters = {}) => database.prepare(sql).run(parameters).changes,
        getRows: async <Row>(sql: string, parameters = {}) => database.prepare<object, Row>(sql).all(parameters),
        isInTransaction: async () => database.inTransaction,
        close: async () => void database.close(),
      };
    },
  };
}
