import type { SqlExecutor, SqlParameters } from '@/device/types';
import { AppError } from '@/domain/errors';
import { toPlateKey } from '@/domain/plate';
import type { ActiveSession, CheckoutFields, ParkingSession, VoidFields } from '@/domain/session';
import { findSession } from './sessionSql';

export class SessionsTable {
  constructor(private readonly sql: SqlExecutor) {}

  findById(id: string): Promise<ParkingSession | null> {
    return findSession(this.sql, 'WHERE id = $id', { id });
  }

  findByTicketCode(ticketCode: string): Promise<ParkingSession | null> {
    return findSession(this.sql, 'WHERE ticket_code = $ticketCode', { ticketCode });
  }

  findActiveByPlate(siteId: string, normalizedPlate: string): Promise<ActiveSession | null> {
    return findSession(this.sql, `WHERE site_id = $siteId AND plate_key = $plateKey AND status = 'active'`, {
      siteId,
      plateKey: toPlateKey(normalizedPlate),
    });
  }

  async findUsedTicketCodes(ticketCodes: string[]): Promise<Set<string>> {
    const rows = await this.sql.getRows<{ ticketCode: string }>(
      'SELECT ticket_code AS ticketCode FROM sessions WHERE ticket_code IN (SELECT value FROM json_each($ticketCodes))',
      { ticketCodes: JSON.stringify(ticketCodes) },
    );
    return new Set(rows.map(({ ticketCode }) => ticketCode));
  }

  async findActivePlateKeys(siteId: string): Promise<Set<string>> {
    const rows = await this.sql.getRows<{ plateKey: string }>(
      `SELECT plate_key AS plateKey FROM sessions WHERE site_id = $siteId AND status = 'active'`,
      { siteId },
    );
    return new Set(rows.map(({ plateKey }) => plateKey));
  }

  /** Resolves to false, and writes nothing, when the ticketCode is in use or the plate is parked at the site. */
  async insertIfUnique({
    id,
    siteId,
    ticketCode,
    plate,
    vehicleType,
    entryAt,
    entryUserId,
  }: ActiveSession): Promise<boolean> {
    const changedRowCount = await this.sql.runStatement(
      `INSERT INTO sessions (id, site_id, ticket_code, plate, plate_key, vehicle_type, entry_at, entry_user_id, status)
       VALUES ($id, $siteId, $ticketCode, $plate, $plateKey, $vehicleType, $entryAt, $entryUserId, 'active')
       ON CONFLICT DO NOTHING`,
      { id, siteId, ticketCode, plate, plateKey: toPlateKey(plate), vehicleType, entryAt, entryUserId },
    );
    return changedRowCount === 1;
  }

  /** Inserts the batch in one statement, because each call crosses to native code. */
  async insertSessions(sessions: ParkingSession[]): Promise<void> {
    const rows = sessions.map((session) => ({ plateKey: toPlateKey(session.plate), ...session }));
    // Without the materialized JSONB, json_each renders a session as text again for each of its columns.
    await this.sql.runStatement(
      `INSERT INTO sessions (id, site_id, ticket_code, plate, plate_key, vehicle_type, entry_at, entry_user_id, status,
         exit_at, exit_user_id, fee, payment_method, void_reason, tariff_snapshot)
       WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))
       SELECT value ->> 'id', value ->> 'siteId', value ->> 'ticketCode', value ->> 'plate', value ->> 'plateKey',
         value ->> 'vehicleType', value ->> 'entryAt', value ->> 'entryUserId', value ->> 'status', value ->> 'exitAt',
         value ->> 'exitUserId', value ->> 'fee', value ->> 'paymentMethod', value ->> 'voidReason',
         value ->> 'tariffSnapshot'
       FROM batch`,
      { rows: JSON.stringify(rows) },
    );
  }

  markCompleted(id: string, fields: CheckoutFields): Promise<void> {
    return this.closeSession(
      `status = 'completed', fee = $fee, payment_method = $paymentMethod, tariff_snapshot = $tariffSnapshot`,
      { ...fields, id, tariffSnapshot: JSON.stringify(fields.tariffSnapshot) },
    );
  }

  markVoided(id: string, fields: VoidFields): Promise<void> {
    return this.closeSession(`status = 'voided', void_reason = $voidReason`, { ...fields, id });
  }

  private async closeSession(assignments: string, parameters: SqlParameters): Promise<void> {
    const changedRowCount = await this.sql.runStatement(
      `UPDATE sessions SET ${assignments}, exit_at = $exitAt, exit_user_id = $exitUserId
       WHERE id = $id AND status = 'active'`,
      parameters,
    );
    if (changedRowCount !== 1) {
      throw new AppError('sessionNotFound', `Cannot close session ${parameters.id}: no active session has this id`);
    }
  }
}
