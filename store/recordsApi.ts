import type { ExitCursor, HistoryPage } from '@/domain/history';
import { type HistoryInput, listHistoryPage } from '@/services/history';
import { shareReportCsv, shareReportPdf } from '@/services/reportExports';
import { getReport } from '@/services/reports';
import { api } from './api';
import { createQueryFn } from './queryFn';

export const recordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryInput, ExitCursor | null>({
      queryFn: ({ queryArg, pageParam }, queryApi) =>
        createQueryFn(listHistoryPage)({ ...queryArg, cursor: pageParam }, queryApi),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
        refetchCachedPages: false,
      },
      providesTags: ['Sessions'],
      // Keeps the loaded pages, and so the scroll position, while a receipt is open.
      keepUnusedDataFor: 300,
    }),
    getReport: build.query({ queryFn: createQueryFn(getReport), providesTags: ['Sessions', 'Sites', 'Users'] }),
    shareReportCsv: build.mutation({ queryFn: createQueryFn(shareReportCsv) }),
    shareReportPdf: build.mutation({ queryFn: createQueryFn(shareReportPdf) }),
  }),
});
