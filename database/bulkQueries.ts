import type { SqlExecutor } from '@/device/types';
import type { ParkingSession } from '@/domain/session';
import { getSingleRow } from './getSingleRow';
import { selectSessions } from './sessionSql';

export interface RecordCounts {
  siteCount: number;
  userCount: number;
  sessionCount: number;
  activeCount: number;
}

/** Work on the records of all sites at once, for backup, restore and reset. */
export class BulkQueries {
  constructor(private readonly sql: SqlExecutor) {}

  countRecords(): Promise<RecordCounts> {
    return getSingleRow(
      this.sql,
      `SELECT (SELECT count(*) FROM sites) AS siteCount, (SELECT count(*) FROM users) AS userCount,
         (SELECT count(*) FROM sessions) AS sessionCount,
         (SELECT count(*) FROM sessions WHERE status = 'active') AS activeCount`,
    );
  }

  /** Returns the earliest entryAt or exitAt after `time`. */
  async findFirstChangeAfter(time: string): Promise<string | null> {
    // Listing every site and status lets each min() seek its index.
    const { changedAt } = await getSingleRow<{ changedAt: string | null }>(
      this.sql,
      `SELECT min(changed_at) AS changedAt FROM (
         SELECT min(entry_at) AS changed_at FROM sessions
         WHERE site_id IN (SELECT id FROM sites) AND status IN ('active', 'completed', 'voided') AND entry_at > $time
         UNION ALL
         SELECT min(exit_at) FROM sessions WHERE site_id IN (SELECT id FROM sites) AND exit_at > $time
       )`,
      { time },
    );
    return changedAt;
  }

  /** Pages in insertion order. A null `afterId` starts at the first session. */
  listSessionsAfter(afterId: string | null, limit: number): Promise<ParkingSession[]> {
    return selectSessions(
      this.sql,
      'WHERE rowid > coalesce((SELECT rowid FROM sessions WHERE id = $afterId), 0) ORDER BY rowid LIMIT $limit',
      { afterId, limit },
    );
  }

  async deleteSessions(): Promise<void> {
    await this.sql.runStatement('DELETE FROM sessions');
  }

  /** Leaves the database as a fresh install has it. Runs several statements: call it inside a transaction. */
  async deleteEverything(): Promise<void> {
    await this.deleteSessions();
    await this.sql.runStatement('DELETE FROM users');
    await this.sql.runStatement('DELETE FROM sites');
    await this.sql.runStatement('REPLACE INTO settings (id) VALUES (1)');
    await this.sql.runStatement('REPLACE INTO sign_in_lock (id) VALUES (1)');
  }

  /** Lasts until the end of the current transaction. */
  deferForeignKeys(): Promise<void> {
    return this.sql.executeScript('PRAGMA defer_foreign_keys = ON');
  }

  /** Builds its copy of the database in memory, so call it only after deleteSessions, and outside a transaction. */
  vacuumDatabase(): Promise<void> {
    return this.sql.executeScript('VACUUM');
  }

  truncateLog(): Promise<void> {
    return this.sql.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
