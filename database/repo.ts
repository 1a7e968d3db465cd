import type { SqlExecutor, SqliteDriver } from '@/device/types';
import { BulkQueries } from './bulkQueries';
import { ConnectionQueue } from './connectionQueue';
import { GateQueries } from './gateQueries';
import { HistoryQueries } from './historyQueries';
import { SessionsTable } from './sessionsTable';
import { SettingsTable } from './settingsTable';
import { SignInLockTable } from './signInLockTable';
import { SitesTable } from './sitesTable';
import { TariffsTable } from './tariffsTable';
import { TotalsQueries } from './totalsQueries';
import { UsersTable } from './usersTable';

export interface Tables {
  bulk: BulkQueries;
  gate: GateQueries;
  history: HistoryQueries;
  sessions: SessionsTable;
  settings: SettingsTable;
  signInLock: SignInLockTable;
  sites: SitesTable;
  tariffs: TariffsTable;
  totals: TotalsQueries;
  users: UsersTable;
}

export interface Repo extends Tables {
  /** Every other call waits for the transaction, so `callback` must use its argument: the outer Repo deadlocks. */
  runTransaction<Result>(callback: (tables: Tables) => Promise<Result>): Promise<Result>;
}

function createTables(sql: SqlExecutor): Tables {
  return {
    bulk: new BulkQueries(sql),
    gate: new GateQueries(sql),
    history: new HistoryQueries(sql),
    sessions: new SessionsTable(sql),
    settings: new SettingsTable(sql),
    signInLock: new SignInLockTable(sql),
    sites: new SitesTable(sql),
    tariffs: new TariffsTable(sql),
    totals: new TotalsQueries(sql),
    users: new UsersTable(sql),
  };
}

export function createRepo(driver: SqliteDriver): Repo {
  const queue = new ConnectionQueue(driver);
  return {
    ...createTables(queue),
    runTransaction: (callback) => queue.runTransaction((sql) => callback(createTables(sql))),
  };
}
