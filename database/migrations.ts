import type { SqlExecutor } from '@/device/types';
import { AppError } from '@/domain/errors';
import { getSingleRow } from './getSingleRow';
import { INITIAL_SCHEMA } from './initialSchema';

/** Entry N takes `user_version` from N to N + 1. Released entries never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Returns one script for each version that the database lacks. Only reads, so a refused database is untouched. */
export async function listPendingMigrations(sql: SqlExecutor): Promise<string[]> {
  const { user_version: version } = await getSingleRow<{ user_version: number }>(sql, 'PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new AppError('databaseTooNew', `user_version is ${version}, expected at most ${MIGRATIONS.length}`);
  }
  return MIGRATIONS.map((script, index) => `${script} PRAGMA user_version = ${index + 1};`).slice(version);
}
