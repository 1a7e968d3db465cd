import type { SqliteDriver } from '@/device/types';

export interface SqlFault {
  /** A regular expression that selects statements by their SQL. */
  pattern: string;
  /** The number of matching statements that succeed first. */
  skipCount?: number;
  /** The message of the thrown error. Without it, the statement waits until the fault is replaced. */
  message?: string;
}

export interface FaultyDriver extends SqliteDriver {
  setFault(fault: SqlFault | null): void;
  /** The time since a statement last ran. A blocked statement does not count as running. */
  getIdleDurationMs(): number;
}

/** Wraps a driver so that chosen statements fail or block. */
export function createFaultyDriver(driver: SqliteDriver): FaultyDriver {
  let fault: SqlFault | null = null;
  let matchCount = 0;
  let resumeStatement: (() => void) | undefined;
  let runningStatementCount = 0;
  let lastStatementEndMs = 0;

  async function applyFault(sql: string): Promise<void> {
    if (!fault || !new RegExp(fault.pattern).test(sql)) return;
    matchCount += 1;
    if (matchCount <= (fault.skipCount ?? 0)) return;
    if (fault.message) throw new Error(fault.message);
    await new Promise<void>((resolve) => {
      resumeStatement = resolve;
    });
  }

  async function executeStatement<Result>(sql: string, execute: () => Promise<Result>): Promise<Result> {
    await applyFault(sql);
    runningStatementCount += 1;
    try {
      return await execute();
    } finally {
      runningStatementCount -= 1;
      lastStatementEndMs = Date.now();
    }
  }

  return {
    getIdleDurationMs: () => (runningStatementCount > 0 ? 0 : Date.now() - lastStatementEndMs),
    setFault(nextFault) {
      fault = nextFault;
      matchCount = 0;
      resumeStatement?.();
    },
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        ...connection,
        executeScript: (sql) => executeStatement(sql, () => connection.executeScript(sql)),
        runStatement: (sql, parameters) => executeStatement(sql, () => connection.runStatement(sql, parameters)),
        getRows: (sql, parameters) => executeStatement(sql, () => connection.getRows(sql, parameters)),
      };
    },
  };
}
