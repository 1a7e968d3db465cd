import type { SqlExecutor, SqlParameters } from '@/device/types';
import { AppError } from '@/domain/errors';

/** Runs a query that always has one row, such as an aggregate. */
export async function getSingleRow<Row>(sql: SqlExecutor, query: string, parameters?: SqlParameters): Promise<Row> {
  const [row] = await sql.getRows<Row>(query, parameters);
  if (row === undefined) throw new AppError('databaseFailed', `Query returned 0 rows, expected 1: ${query}`);
  return row;
}
