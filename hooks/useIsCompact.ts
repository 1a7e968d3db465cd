import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on a phone so short that a screen must drop decoration to keep its main action in view. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
