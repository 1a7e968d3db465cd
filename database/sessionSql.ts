import type { SqlExecutor, SqlParameters } from '@/device/types';
import type { ParkingSession } from '@/domain/session';

const SESSION_COLUMNS = `
  id, site_id AS siteId, ticket_code AS ticketCode, plate, vehicle_type AS vehicleType, entry_at AS entryAt,
  entry_user_id AS entryUserId, status, exit_at AS exitAt, exit_user_id AS exitUserId, fee,
  tariff_snapshot AS tariffSnapshot, payment_method AS paymentMethod, void_reason AS voidReason`;

/** instr has no wildcards, so `%` and `_` need no escaping. */
export const PLATE_MATCH = 'instr(plate_key, $searchKey) > 0';

/** A null $searchKey matches every row, and an empty one matches none. */
export const SEARCH_MATCH = `($searchKey IS NULL OR ($searchKey <> '' AND (${PLATE_MATCH} OR instr(ticket_code, $searchKey) = 1)))`;

/** Selects whole sessions. `clauses` follows FROM, and must restrict `status` to agree with `Session`. */
export async function selectSessions<Session extends ParkingSession = ParkingSession>(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlParameters,
): Promise<Session[]> {
  const rows = await sql.getRows<{ tariffSnapshot: string | null }>(
    `SELECT ${SESSION_COLUMNS} FROM sessions ${clauses}`,
    parameters,
  );
  return rows.map(
    (row) =>
      (row.tariffSnapshot === null ? row : { ...row, tariffSnapshot: JSON.parse(row.tariffSnapshot) }) as Session,
  );
}

/** Like selectSessions, for `clauses` that match at most one row. */
export async function findSession<Session extends ParkingSession = ParkingSession>(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlParameters,
): Promise<Session | null> {
  const [session] = await selectSessions<Session>(sql, clauses, parameters);
  return session ?? null;
}
