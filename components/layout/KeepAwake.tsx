import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** Keeps the display on while it is mounted. */
export function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while its screen is focused. A tab stays mounted after it loses focus. */
export function KeepAwake(): ReactNode {
  return useIsFocused() && <WakeLock />;
}
