const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 60_000;

export interface SignInLock {
  failedAttemptCount: number;
  lockedAt: string | null;
}

export const INITIAL_SIGN_IN_LOCK: SignInLock = { failedAttemptCount: 0, lockedAt: null };

export function addFailedAttempt(lock: SignInLock, now: Date): SignInLock {
  const failedAttemptCount = lock.failedAttemptCount + 1;
  return failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT
    ? { failedAttemptCount: 0, lockedAt: now.toISOString() }
    : { failedAttemptCount, lockedAt: null };
}

export function calculateRemainingLockSeconds(lockedAt: string, now: Date): number {
  const remainingMs = Date.parse(lockedAt) + LOCK_DURATION_MS - now.getTime();
  return Math.max(0, Math.ceil(Math.min(remainingMs, LOCK_DURATION_MS) / 1000));
}
