import type { SqlExecutor } from '@/device/types';
import type { PlateSuggestion } from '@/domain/plate';
import type { ActiveSession, CompletedSession, ParkingSession } from '@/domain/session';
import { findSession, PLATE_MATCH, SEARCH_MATCH, selectSessions } from './sessionSql';

const NO_LIMIT = -1;

/** The session lists of Entry, Exit and the Active list. */
export class GateQueries {
  constructor(private readonly sql: SqlExecutor) {}

  /** Orders plate matches before ticket code matches, each newest first. */
  listActiveSessions(siteId: string, searchKey: string | null, limit: number = NO_LIMIT): Promise<ActiveSession[]> {
    return selectSessions(
      this.sql,
      `WHERE site_id = $siteId AND status = 'active' AND ${SEARCH_MATCH}
       ORDER BY ${PLATE_MATCH} DESC, entry_at DESC LIMIT $limit`,
      { siteId, searchKey, limit },
    );
  }

  listLatestExits(siteId: string, limit: number): Promise<CompletedSession[]> {
    // The unary + keeps the planner on sessions_by_exit, which needs no sort.
    return selectSessions(
      this.sql,
      `WHERE site_id = $siteId AND exit_at IS NOT NULL AND +status = 'completed' ORDER BY exit_at DESC LIMIT $limit`,
      { siteId, limit },
    );
  }

  findLastEntry(siteId: string): Promise<ParkingSession | null> {
    return findSession(
      this.sql,
      `WHERE site_id = $siteId AND status IN ('active', 'completed') ORDER BY entry_at DESC LIMIT 1`,
      { siteId },
    );
  }

  /** Orders plates that exited since `exitedSince` before parked ones. A plate that is both counts as parked. */
  listPlateSuggestions(parameters: {
    siteId: string;
    searchKey: string;
    exitedSince: string;
    limit: number;
  }): Promise<PlateSuggestion[]> {
    // With max(), SQLite takes the other columns of a group from the row that holds the maximum.
    return this.sql.getRows(
      `WITH parked AS (
         SELECT plate_key, plate, vehicle_type, status, entry_at AS seen_at FROM sessions
         WHERE site_id = $siteId AND status = 'active' AND ${PLATE_MATCH}
       ), exited AS (
         SELECT plate_key, plate, vehicle_type, status, max(exit_at) AS seen_at FROM sessions
         WHERE site_id = $siteId AND exit_at >= $exitedSince AND ${PLATE_MATCH} AND +status = 'completed'
           AND plate_key NOT IN (SELECT plate_key FROM parked)
         GROUP BY plate_key
       )
       SELECT plate, vehicle_type AS vehicleType, status FROM (SELECT * FROM exited UNION ALL SELECT * FROM parked)
       ORDER BY status = 'active', seen_at DESC LIMIT $limit`,
      parameters,
    );
  }
}
