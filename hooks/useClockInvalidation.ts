import { useCallback, useEffect } from 'react';
import { toLocalDate } from '@/domain/days';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { useActiveEffect } from './useActiveEffect';
import { useCurrentMinute } from './useCurrentMinute';

/** Refreshes the visible figures at local midnight, and when the app returns to the foreground. */
export function useClockInvalidation(): void {
  const dispatch = useAppDispatch();
  const today = toLocalDate(useCurrentMinute());
  const invalidateSessions = useCallback(() => {
    dispatch(api.util.invalidateTags(['Sessions']));
  }, [dispatch]);

  useActiveEffect(invalidateSessions);
  useEffect(invalidateSessions, [invalidateSessions, today]);
}
