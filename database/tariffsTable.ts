import type { SqlExecutor } from '@/device/types';
import { AppError } from '@/domain/errors';
import type { SiteTariffs, Tariff } from '@/domain/tariff';

export class TariffsTable {
  constructor(private readonly sql: SqlExecutor) {}

  async getSiteTariffs(siteId: string): Promise<SiteTariffs> {
    const [car, motorcycle] = await this.sql.getRows<Tariff>(
      `SELECT vehicle_type AS vehicleType, mode, flat_amount AS flatAmount, first_minutes AS firstMinutes,
         first_amount AS firstAmount, next_minutes AS nextMinutes, next_amount AS nextAmount, daily_cap AS dailyCap,
         grace_minutes AS graceMinutes, updated_at AS updatedAt
       FROM tariffs WHERE site_id = $siteId ORDER BY vehicle_type`,
      { siteId },
    );
    if (!car || !motorcycle) throw new AppError('siteNotFound', `Site ${siteId} lacks a tariff for a vehicleType`);
    return { motorcycle, car };
  }

  async saveTariff(siteId: string, tariff: Tariff): Promise<void> {
    await this.sql.runStatement(
      `REPLACE INTO tariffs (site_id, vehicle_type, mode, flat_amount, first_minutes, first_amount, next_minutes,
         next_amount, daily_cap, grace_minutes, updated_at)
       VALUES ($siteId, $vehicleType, $mode, $flatAmount, $firstMinutes, $firstAmount, $nextMinutes,
         $nextAmount, $dailyCap, $graceMinutes, $updatedAt)`,
      { ...tariff, siteId },
    );
  }
}
