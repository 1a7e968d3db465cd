import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { subscribeToForeground } from './subscribeToForeground';

/** Calls the memoized `callback` when the screen gains focus, and when the app returns to the foreground on it. */
export function useActiveEffect(callback: () => void): void {
  useFocusEffect(
    useCallback(() => {
      callback();
      return subscribeToForeground(callback);
    }, [callback]),
  );
}
