import { shareActiveCsv } from '@/services/activeExport';
import { importSessions, pickImportFile, planImport } from '@/services/activeImport';
import { saveBackup, shareBackup } from '@/services/backup';
import type { ProgressInput } from '@/services/exportFiles';
import { countRecords } from '@/services/reset';
import { pickBackup } from '@/services/restore';
import { selectCurrentUserOrNull } from './accountSlice';
import { api } from './api';
import { createAccountQueryFn, createPublicQueryFn, createQueryFn } from './queryFn';
import type { RootState } from './store';

export const dataApi = api.injectEndpoints({
  endpoints: (build) => ({
    countRecords: build.query({ queryFn: createQueryFn(countRecords), providesTags: ['Sessions', 'Sites', 'Users'] }),
    saveBackup: build.mutation({ queryFn: createAccountQueryFn(saveBackup) }),
    shareBackup: build.mutation({ queryFn: createQueryFn(shareBackup) }),
    pickBackup: build.mutation({
      queryFn: createPublicQueryFn((dependencies, input: ProgressInput, { getState }) =>
        pickBackup(dependencies, selectCurrentUserOrNull(getState() as RootState), input),
      ),
    }),
    shareActiveCsv: build.mutation({ queryFn: createQueryFn(shareActiveCsv) }),
    pickImportFile: build.mutation({ queryFn: createQueryFn(pickImportFile) }),
    planImport: build.mutation({ queryFn: createQueryFn(planImport) }),
    importSessions: build.mutation({ queryFn: createQueryFn(importSessions), invalidatesTags: ['Sessions'] }),
  }),
});
