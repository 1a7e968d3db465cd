import { startOfMonth, subDays } from 'date-fns';
import type { Tables } from '@/database/repo';
import { isPastReminderAge } from '@/domain/backup/reminder';
import { type DayTotals, listLocalDays, toDayInterval } from '@/domain/days';
import type { User } from '@/domain/user';
import type { VehicleType } from '@/domain/vehicle';
import { assertSiteAccess, type SiteInput } from './access';
import type { Dependencies } from './dependencies';

const CHART_DAY_COUNT = 7;

interface Dashboard {
  hasSessions: boolean;
  activeCounts: Record<VehicleType, number>;
  /** Oldest first; the last element is today. */
  days: DayTotals[];
  monthIncome: number;
  /** True for an admin when a record at any site has gone a week without a backup. */
  isBackupDue: boolean;
}

export async function getDashboard(
  { repo, clock }: Dependencies,
  currentUser: User,
  { siteId }: SiteInput,
): Promise<Dashboard> {
  assertSiteAccess(currentUser, siteId);
  const now = clock.getTime();
  return repo.runTransaction(async (tables) => ({
    hasSessions: await tables.totals.hasSessions(siteId),
    activeCounts: await tables.totals.countActiveSessions(siteId),
    days: await tables.totals.listDayTotals(siteId, listLocalDays(subDays(now, CHART_DAY_COUNT - 1), now)),
    monthIncome: await tables.totals.sumIncome(siteId, toDayInterval(startOfMonth(now), now)),
    isBackupDue: currentUser.role === 'admin' && (await isBackupDue(tables, now)),
  }));
}

async function isBackupDue(tables: Tables, now: Date): Promise<boolean> {
  const { lastBackupAt } = await tables.settings.getSettings();
  const firstChangeAt = await tables.bulk.findFirstChangeAfter(lastBackupAt ?? '');
  return firstChangeAt !== null && isPastReminderAge(firstChangeAt, now);
}
