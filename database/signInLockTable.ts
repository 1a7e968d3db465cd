import type { SqlExecutor } from '@/device/types';
import { INITIAL_SIGN_IN_LOCK, type SignInLock } from '@/domain/signInLock';

export class SignInLockTable {
  constructor(private readonly sql: SqlExecutor) {}

  async getLock(): Promise<SignInLock> {
    const [lock] = await this.sql.getRows<SignInLock>(
      'SELECT failed_attempt_count AS failedAttemptCount, locked_at AS lockedAt FROM sign_in_lock',
    );
    return lock ?? INITIAL_SIGN_IN_LOCK;
  }

  async saveLock(lock: SignInLock): Promise<void> {
    await this.sql.runStatement(
      'REPLACE INTO sign_in_lock (id, failed_attempt_count, locked_at) VALUES (1, $failedAttemptCount, $lockedAt)',
      { ...lock },
    );
  }
}
