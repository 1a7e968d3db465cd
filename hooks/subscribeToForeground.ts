import { AppState } from 'react-native';

/** Returns the function that unsubscribes. */
export function subscribeToForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => subscription.remove();
}
