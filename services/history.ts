import { parseISO } from 'date-fns';
import { type DateRange, toRangeInterval } from '@/domain/dateRange';
import { type TimeInterval, toLocalDate, toLocalDay } from '@/domain/days';
import { compareNewestFirst, type ExitCursor, type HistoryPage } from '@/domain/history';
import { toSearchKey } from '@/domain/search';
import type { User } from '@/domain/user';
import type { VehicleType } from '@/domain/vehicle';
import { assertSiteAccess } from './access';
import type { Dependencies } from './dependencies';

const PAGE_SIZE = 50;
const UNBOUNDED_INTERVAL: TimeInterval = { startAt: '0000', endAt: '9999' };

export interface HistoryInput {
  siteIds: string[];
  range: DateRange | null;
  vehicleType: VehicleType | null;
  searchText: string;
}

export async function listHistoryPage(
  { repo }: Dependencies,
  currentUser: User,
  { siteIds, range, vehicleType, searchText, cursor }: HistoryInput & { cursor: ExitCursor | null },
): Promise<HistoryPage> {
  for (const siteId of siteIds) assertSiteAccess(currentUser, siteId);
  const { startAt, endAt } = range ? toRangeInterval(range) : UNBOUNDED_INTERVAL;
  const filter = { vehicleType, searchKey: toSearchKey(searchText) };

  // One index-ordered page for each site, merged here: a single query would sort every row of every site.
  const sitePages = await Promise.all(
    siteIds.map((siteId) =>
      repo.history.listFinishedBefore(siteId, cursor ?? { exitAt: endAt, id: '' }, {
        ...filter,
        startAt,
        limit: PAGE_SIZE,
      }),
    ),
  );
  const sessions = sitePages.flat().sort(compareNewestFirst).slice(0, PAGE_SIZE);

  const dates = new Set(sessions.map(({ exitAt }) => toLocalDate(new Date(exitAt))));
  const localDays = [...dates].map((date) => toLocalDay(parseISO(date)));
  const lastSession = sessions[PAGE_SIZE - 1];
  return {
    sessions,
    days: await repo.history.listDays(siteIds, localDays, filter),
    nextCursor: lastSession ? { exitAt: lastSession.exitAt, id: lastSession.id } : null,
  };
}
