import type { SqlExecutor } from '@/device/types';
import type { SignInLock } from '@/domain/signInLock';
import { getSingleRow } from './getSingleRow';

export class SignInLockTable {
  constructor(private readonly sql: SqlExecutor) {}

  getLock(): Promise<SignInLock> {
    return getSingleRow(
      this.sql,
      'SELECT failed_attempt_count AS failedAttemptCount, locked_at AS lockedAt FROM sign_in_lock',
    );
  }

  async saveLock(lock: SignInLock): Promise<void> {
    await this.sql.runStatement(
      'REPLACE INTO sign_in_lock (id, failed_attempt_count, locked_at) VALUES (1, $failedAttemptCount, $lockedAt)',
      { ...lock },
    );
  }
}
