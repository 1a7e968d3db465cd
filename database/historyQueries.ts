import type { SqlExecutor } from '@/device/types';
import type { LocalDay } from '@/domain/days';
import type { ExitCursor, HistoryDay } from '@/domain/history';
import type { CompletedSession, FinishedSession } from '@/domain/session';
import type { VehicleType } from '@/domain/vehicle';
import { SEARCH_MATCH, selectSessions } from './sessionSql';

interface HistoryFilter {
  vehicleType: VehicleType | null;
  searchKey: string | null;
}

const FILTER_MATCH = `($vehicleType IS NULL OR vehicle_type = $vehicleType) AND ${SEARCH_MATCH}`;

/** Keyset pages of finished sessions. A cursor with an empty `id` marks the boundary of a time interval. */
export class HistoryQueries {
  constructor(private readonly sql: SqlExecutor) {}

  /** Newest first, from before `cursor` back to `startAt`. */
  listFinishedBefore(
    siteId: string,
    cursor: ExitCursor,
    options: HistoryFilter & { startAt: string; limit: number },
  ): Promise<FinishedSession[]> {
    return selectSessions(
      this.sql,
      `WHERE site_id = $siteId AND exit_at >= $startAt AND (exit_at, id) < ($exitAt, $id) AND ${FILTER_MATCH}
       ORDER BY exit_at DESC, id DESC LIMIT $limit`,
      { ...options, siteId, exitAt: cursor.exitAt, id: cursor.id },
    );
  }

  /** Oldest first, from after `cursor` up to `endAt`. */
  listCompletedAfter(
    siteId: string,
    cursor: ExitCursor,
    options: { endAt: string; limit: number },
  ): Promise<CompletedSession[]> {
    return selectSessions(
      this.sql,
      `WHERE site_id = $siteId AND (exit_at, id) > ($exitAt, $id) AND exit_at < $endAt AND fee IS NOT NULL
       ORDER BY exit_at, id LIMIT $limit`,
      { ...options, siteId, exitAt: cursor.exitAt, id: cursor.id },
    );
  }

  listDays(siteIds: string[], days: LocalDay[], filter: HistoryFilter): Promise<HistoryDay[]> {
    // CROSS JOIN fixes the join order, so that each day is one index range.
    return this.sql.getRows(
      `SELECT day.value ->> 'date' AS date, count(fee) AS exitCount, coalesce(sum(fee), 0) AS income
       FROM json_each($days) AS day CROSS JOIN sessions
       WHERE site_id IN (SELECT value FROM json_each($siteIds))
         AND exit_at >= day.value ->> 'startAt' AND exit_at < day.value ->> 'endAt' AND ${FILTER_MATCH}
       GROUP BY day.rowid`,
      { ...filter, siteIds: JSON.stringify(siteIds), days: JSON.stringify(days) },
    );
  }
}
