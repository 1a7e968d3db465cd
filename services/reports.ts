import { max, min, parseISO } from 'date-fns';
import type { Tables } from '@/database/repo';
import { splitIntoChunks, sumBy } from '@/domain/collections';
import { type DateRange, toDateRange } from '@/domain/dateRange';
import { type DayTotals, listLocalDays, type TimeInterval } from '@/domain/days';
import { type ExitGroup, mergeDayTotals, type NamedTotals, type Report, sumExitTotals } from '@/domain/report';
import type { User } from '@/domain/user';
import { VEHICLE_LABELS, VEHICLE_TYPES } from '@/domain/vehicle';
import { assertSiteAccess } from './access';
import type { Dependencies } from './dependencies';

/** GROUP BY sorts its rows in memory, so one query covers at most this many days. */
const DAYS_PER_QUERY = 31;

export interface ReportInput {
  siteIds: string[];
  /** Null covers every date that has a record, and today. */
  range: DateRange | null;
}

export async function getReport({ repo, clock }: Dependencies, currentUser: User, input: ReportInput): Promise<Report> {
  const { siteIds } = input;
  for (const siteId of siteIds) assertSiteAccess(currentUser, siteId);

  return repo.runTransaction(async (tables) => {
    const range = input.range ?? (await findRecordedRange(tables, siteIds, clock.getTime()));
    const { byDay, groups } = await readTotals(tables, siteIds, range);
    const sites = (await tables.sites.listSites()).filter(({ id }) => siteIds.includes(id));
    const users = await tables.users.listUsers();

    function sumGroups(name: string, isMember: (group: ExitGroup) => boolean): NamedTotals {
      return { name, ...sumExitTotals(groups.filter(isMember)) };
    }

    return {
      range,
      totals: { ...sumExitTotals(groups), entryCount: sumBy(byDay, (day) => day.entryCount) },
      byDay,
      byVehicleType: VEHICLE_TYPES.map((type) =>
        sumGroups(VEHICLE_LABELS[type].plural, (group) => group.vehicleType === type),
      ),
      bySite: sites.map((site) => sumGroups(site.name, (group) => group.siteId === site.id)),
      byAttendant: users
        .map((user) => sumGroups(user.username, (group) => group.exitUserId === user.id))
        .filter(({ exitCount }) => exitCount > 0),
    };
  });
}

async function findRecordedRange(tables: Tables, siteIds: string[], now: Date): Promise<DateRange> {
  const times = [now.toISOString()];
  for (const siteId of siteIds) times.push(...(await tables.totals.listBoundaryTimes(siteId)));
  return toDateRange(min(times), max(times));
}

async function readTotals(
  tables: Tables,
  siteIds: string[],
  range: DateRange,
): Promise<{ byDay: DayTotals[]; groups: ExitGroup[] }> {
  const siteDays: DayTotals[] = [];
  const groups: ExitGroup[] = [];
  const rangeDays = listLocalDays(parseISO(range.firstDate), parseISO(range.lastDate));
  for (const days of splitIntoChunks(rangeDays, DAYS_PER_QUERY)) {
    for (const siteId of siteIds) {
      siteDays.push(...(await tables.totals.listDayTotals(siteId, days)));
      groups.push(...(await tables.totals.listExitGroups(siteId, joinIntervals(days))));
    }
  }
  return { byDay: mergeDayTotals(siteDays), groups };
}

function joinIntervals(intervals: TimeInterval[]): TimeInterval {
  return intervals.reduce(({ startAt }, { endAt }) => ({ startAt, endAt }));
}
