import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls the memoized `callback` when the screen gains focus, and when the app returns to the foreground on it. */
export function useActiveEffect(callback: () => void): void {
  useFocusEffect(
    useCallback(() => {
      callback();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') callback();
      });
      return () => subscription.remove();
    }, [callback]),
  );
}
