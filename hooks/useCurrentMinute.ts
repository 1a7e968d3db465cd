import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDependencies } from '@/context/DependenciesContext';
import { useActiveEffect } from './useActiveEffect';

/** The current time, updated at each minute boundary while the screen is focused. */
export function useCurrentMinute(): Date {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.getTime());
  const updateTime = useCallback(() => setNow(clock.getTime()), [clock]);

  useActiveEffect(updateTime);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(updateTime, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
      return () => clearTimeout(timeout);
    }, [now, updateTime]),
  );
  return now;
}
