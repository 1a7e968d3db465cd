import type { SqlExecutor } from '@/device/types';
import type { DayTotals, LocalDay, TimeInterval } from '@/domain/days';
import type { ExitGroup } from '@/domain/report';
import type { VehicleType } from '@/domain/vehicle';
import { getSingleRow } from './getSingleRow';

/** Counts and sums over one site's sessions. Only completed sessions have a fee, so count(fee) counts exits. */
export class TotalsQueries {
  constructor(private readonly sql: SqlExecutor) {}

  countActiveSessions(siteId: string): Promise<Record<VehicleType, number>> {
    return getSingleRow(
      this.sql,
      `SELECT count(*) FILTER (WHERE vehicle_type = 'motorcycle') AS motorcycle,
         count(*) FILTER (WHERE vehicle_type = 'car') AS car
       FROM sessions WHERE site_id = $siteId AND status = 'active'`,
      { siteId },
    );
  }

  async hasSessions(siteId: string): Promise<boolean> {
    const rows = await this.sql.getRows('SELECT 1 FROM sessions WHERE site_id = $siteId LIMIT 1', { siteId });
    return rows.length > 0;
  }

  async sumIncome(siteId: string, interval: TimeInterval): Promise<number> {
    const { income } = await getSingleRow<{ income: number }>(
      this.sql,
      `SELECT coalesce(sum(fee), 0) AS income FROM sessions
       WHERE site_id = $siteId AND exit_at >= $startAt AND exit_at < $endAt`,
      { siteId, ...interval },
    );
    return income;
  }

  listDayTotals(siteId: string, days: LocalDay[]): Promise<DayTotals[]> {
    return this.sql.getRows(
      `SELECT day.value ->> 'date' AS date,
         (SELECT count(*) FROM sessions
          WHERE site_id = $siteId AND status IN ('active', 'completed')
            AND entry_at >= day.value ->> 'startAt' AND entry_at < day.value ->> 'endAt') AS entryCount,
         count(fee) AS exitCount, coalesce(sum(fee), 0) AS income
       FROM json_each($days) AS day
       LEFT JOIN sessions
         ON site_id = $siteId AND exit_at >= day.value ->> 'startAt' AND exit_at < day.value ->> 'endAt'
       GROUP BY day.rowid ORDER BY day.rowid`,
      { siteId, days: JSON.stringify(days) },
    );
  }

  listExitGroups(siteId: string, interval: TimeInterval): Promise<ExitGroup[]> {
    return this.sql.getRows(
      `SELECT $siteId AS siteId, vehicle_type AS vehicleType, exit_user_id AS exitUserId, count(fee) AS exitCount,
         count(*) - count(fee) AS voidCount, count(*) FILTER (WHERE fee = 0) AS freeExitCount,
         coalesce(sum(fee), 0) AS income, coalesce(sum(fee) FILTER (WHERE payment_method = 'cash'), 0) AS cashIncome
       FROM sessions WHERE site_id = $siteId AND exit_at >= $startAt AND exit_at < $endAt
       GROUP BY vehicle_type, exit_user_id`,
      { siteId, ...interval },
    );
  }

  /** Returns times that include the site's earliest and latest entryAt and exitAt. Each is one index lookup. */
  async listBoundaryTimes(siteId: string): Promise<string[]> {
    const queries = ['min', 'max'].flatMap((aggregate) => [
      `SELECT ${aggregate}(entry_at) AS time FROM sessions WHERE site_id = $siteId AND status = 'active'`,
      `SELECT ${aggregate}(entry_at) FROM sessions WHERE site_id = $siteId AND status = 'completed'`,
      `SELECT ${aggregate}(exit_at) FROM sessions WHERE site_id = $siteId AND exit_at IS NOT NULL`,
    ]);
    const rows = await this.sql.getRows<{ time: string | null }>(queries.join(' UNION ALL '), { siteId });
    return rows.flatMap(({ time }) => time ?? []);
  }
}
