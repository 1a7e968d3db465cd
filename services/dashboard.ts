import { endOfMonth, startOfMonth, subDays } from 'date-fns';
import { type DayTotals, listLocalDays, toDayInterval } from '@/domain/days';
import type { User } from '@/domain/user';
import type { VehicleType } from '@/domain/vehicle';
import { assertSiteAccess, type SiteInput } from './access';
import type { Dependencies } from './dependencies';

const CHART_DAY_COUNT = 7;

export interface Dashboard {
  hasSessions: boolean;
  activeCounts: Record<VehicleType, number>;
  /** Oldest first; the last element is today. */
  days: DayTotals[];
  monthIncome: number;
}

export async function getDashboard(
  { repo, clock }: Dependencies,
  currentUser: User,
  { siteId }: SiteInput,
): Promise<Dashboard> {
  assertSiteAccess(currentUser, siteId);
  const now = clock.getTime();
  return repo.runTransaction(async ({ totals }) => ({
    hasSessions: await totals.hasSessions(siteId),
    activeCounts: await totals.countActiveSessions(siteId),
    days: await totals.listDayTotals(siteId, listLocalDays(subDays(now, CHART_DAY_COUNT - 1), now)),
    monthIncome: await totals.sumIncome(siteId, toDayInterval(startOfMonth(now), endOfMonth(now))),
  }));
}
