import { useEffect } from 'react';
import { signInApi } from '@/store/signInApi';

/** Counts the stored sign-in lock down once a second. */
export function useSignInLock(): { remainingSeconds: number; refreshLock(): Promise<unknown> } {
  const { data: remainingSeconds = 0, refetch } = signInApi.useGetRemainingLockSecondsQuery();
  const isLocked = remainingSeconds > 0;

  useEffect(() => {
    if (!isLocked) return undefined;
    const interval = setInterval(refetch, 1000);
    return () => clearInterval(interval);
  }, [isLocked, refetch]);

  return { remainingSeconds, refreshLock: refetch };
}
