import type { Account, SignInInput } from '@/domain/account';
import { AppError, runWithErrorCode } from '@/domain/errors';
import { isSameName } from '@/domain/names';
import { addFailedAttempt, calculateRemainingLockSeconds, INITIAL_SIGN_IN_LOCK } from '@/domain/signInLock';
import { loadAccount } from './account';
import type { Dependencies } from './dependencies';
import { verifyPassword } from './passwords';

export function getRemainingLockSeconds({ repo, clock }: Dependencies): Promise<number> {
  return repo.runTransaction(async (tables) => {
    const lock = await tables.signInLock.getLock();
    if (lock.lockedAt === null) return 0;
    const now = clock.getTime();
    // lockedAt is in the future after the clock is set back: restart the lock, so that it ends in 60 seconds.
    if (lock.lockedAt > now.toISOString()) await tables.signInLock.saveLock({ ...lock, lockedAt: now.toISOString() });
    return calculateRemainingLockSeconds(lock.lockedAt, now);
  });
}

export async function signIn(dependencies: Dependencies, { username, password }: SignInInput): Promise<Account> {
  const { repo, clock } = dependencies;
  const remainingSeconds = await getRemainingLockSeconds(dependencies);
  if (remainingSeconds > 0) throw new AppError('signInLocked', `Sign-in is locked for ${remainingSeconds} s`);

  const user = (await repo.users.listUsers()).find((candidate) => isSameName(candidate.username, username));
  if (!user || !(await verifyPassword(dependencies, user.id, password))) {
    await repo.runTransaction(async ({ signInLock }) => {
      await signInLock.saveLock(addFailedAttempt(await signInLock.getLock(), clock.getTime()));
    });
    throw new AppError('invalidCredentials', 'No user matches username and password');
  }
  if (!user.active) throw new AppError('userDeactivated', `User ${user.id} is deactivated`);

  await repo.signInLock.saveLock(INITIAL_SIGN_IN_LOCK);
  const account = await loadAccount(dependencies, user.id);
  await storeUserId(dependencies, user.id);
  return account;
}

export async function signOut(dependencies: Dependencies): Promise<Account> {
  await clearStoredUserId(dependencies);
  return loadAccount(dependencies, null);
}

export function storeUserId({ secureStore }: Dependencies, userId: string): Promise<void> {
  return runWithErrorCode('secureStoreFailed', () => secureStore.setUserId(userId));
}

export function clearStoredUserId({ secureStore }: Dependencies): Promise<void> {
  return runWithErrorCode('secureStoreFailed', () => secureStore.deleteUserId());
}
