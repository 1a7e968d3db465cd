import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { buildHistoryRows, type HistoryRow } from '@/domain/history';
import type { HistoryInput } from '@/services/history';
import { recordsApi } from '@/store/recordsApi';
import { useRetainedData } from './useRetainedData';
import type { ScreenQuery } from './useScreenQuery';

interface History extends ScreenQuery<HistoryRow[]> {
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** The paged counterpart of useScreenQuery. */
export function useHistory(input: HistoryInput): History {
  const isFocused = useIsFocused();
  const { currentData, isError, error, refetch, isFetching, hasNextPage, fetchNextPage } =
    recordsApi.useListHistoryInfiniteQuery(isFocused ? input : skipToken, { refetchOnMountOrArgChange: false });
  const pages = useRetainedData(currentData?.pages, input.siteIds.join());
  const rows = useMemo(() => pages && buildHistoryRows(pages), [pages]);
  const isCurrent = currentData !== undefined;

  function loadNextPage(): void {
    if (isCurrent && hasNextPage && !isFetching) void fetchNextPage();
  }

  return { data: rows, isCurrent, error: isError ? error : null, refetch, hasNextPage, loadNextPage };
}
