import { skipToken, type TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useIsFocused } from 'expo-router';
import type { BaseQuery } from '@/store/api';
import { useRetainedData } from './useRetainedData';

export interface ScreenQuery<Result> {
  data: Result | undefined;
  /** False while `data` is a retained result, which may belong to an earlier input. */
  isCurrent: boolean;
  error: unknown;
  refetch(): void;
}

/**
 * Subscribes to a query only while the screen is focused, so a hidden tab does not refetch.
 * The last result stays on screen while the next one loads, as long as `retentionKey` is unchanged.
 * A search passes its siteId, so that results survive a keystroke but never a site switch.
 */
export function useScreenQuery<Result, Input>(
  useQuery: TypedUseQuery<Result, Input, BaseQuery>,
  input: NoInfer<Input> | typeof skipToken,
  retentionKey: string = JSON.stringify(input),
): ScreenQuery<Result> {
  const isFocused = useIsFocused();
  const { currentData, isError, error, refetch } = useQuery(isFocused ? input : skipToken);
  const data = useRetainedData(currentData, input === skipToken ? null : retentionKey);
  return { data, isCurrent: currentData !== undefined, error: isError ? error : null, refetch };
}
