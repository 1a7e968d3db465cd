import { useCallback, useEffect } from 'react';
import { toLocalDate } from '@/domain/days';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { subscribeToForeground } from './subscribeToForeground';
import { useCurrentMinute } from './useCurrentMinute';

/** Refreshes the visible figures at local midnight, and when the app returns to the foreground. */
export function useClockInvalidation(): void {
  const dispatch = useAppDispatch();
  const today = toLocalDate(useCurrentMinute());
  const invalidateSessions = useCallback(() => {
    dispatch(api.util.invalidateTags(['Sessions']));
  }, [dispatch]);

  useEffect(() => subscribeToForeground(invalidateSessions), [invalidateSessions]);
  // As the effect's cleanup it runs when `today` changes, and not on mount.
  useEffect(() => invalidateSessions, [invalidateSessions, today]);
}
