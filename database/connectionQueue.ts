import type { SqlExecutor, SqliteConnection, SqliteDriver, SqlParameters } from '@/device/types';
import { runWithErrorCode } from '@/domain/errors';
import { listPendingMigrations } from './migrations';

/**
 * secure_delete overwrites the pages that a restore frees, so that replaced records leave the file.
 * cache_size is 16 MB, because the month of index pages that each keystroke on Entry reads exceeds the default 2 MB.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;`;

async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // A full disk can roll back by itself, and a second ROLLBACK would then hide the cause.
    if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    throw error;
  }
}

async function openMigratedConnection(driver: SqliteDriver): Promise<SqliteConnection> {
  const connection = await driver.openConnection();
  try {
    const migrations = await listPendingMigrations(connection);
    await connection.executeScript(CONNECTION_PRAGMAS);
    for (const script of migrations) await runInTransaction(connection, () => connection.executeScript(script));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Serializes all work on one connection. It opens on first use, and again after a failed attempt. */
export class ConnectionQueue implements SqlExecutor {
  private connection: SqliteConnection | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: SqliteDriver) {}

  executeScript(sql: string): Promise<void> {
    return this.enqueueTask((connection) => connection.executeScript(sql));
  }

  runStatement(sql: string, parameters?: SqlParameters): Promise<number> {
    return this.enqueueTask((connection) => connection.runStatement(sql, parameters));
  }

  getRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    return this.enqueueTask((connection) => connection.getRows<Row>(sql, parameters));
  }

  runTransaction<Result>(callback: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.enqueueTask((connection) => runInTransaction(connection, () => callback(connection)));
  }

  private enqueueTask<Result>(task: (connection: SqliteConnection) => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => {
      this.connection ??= await runWithErrorCode('databaseOpenFailed', () => openMigratedConnection(this.driver));
      const { connection } = this;
      return runWithErrorCode('databaseFailed', () => task(connection));
    });
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
