import {
  archiveSite,
  createSite,
  deleteSite,
  getSiteUsage,
  listSiteSummaries,
  reopenSite,
  switchSite,
  updateSite,
} from '@/services/sites';
import { updateTariff } from '@/services/tariffs';
import { api } from './api';
import { createAccountQueryFn, createQueryFn } from './queryFn';

export const sitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSiteSummaries: build.query({
      queryFn: createQueryFn(listSiteSummaries),
      providesTags: ['Sites', 'Tariffs', 'Sessions'],
    }),
    // No tags: it initializes a form, which must outlive the deletion of its site.
    getSiteUsage: build.query({ queryFn: createQueryFn(getSiteUsage), keepUnusedDataFor: 0 }),

    switchSite: build.mutation({ queryFn: createAccountQueryFn(switchSite) }),
    createSite: build.mutation({ queryFn: createAccountQueryFn(createSite), invalidatesTags: ['Sites'] }),
    updateSite: build.mutation({ queryFn: createAccountQueryFn(updateSite), invalidatesTags: ['Sites'] }),
    archiveSite: build.mutation({ queryFn: createAccountQueryFn(archiveSite), invalidatesTags: ['Sites'] }),
    reopenSite: build.mutation({ queryFn: createAccountQueryFn(reopenSite), invalidatesTags: ['Sites'] }),
    deleteSite: build.mutation({ queryFn: createAccountQueryFn(deleteSite), invalidatesTags: ['Sites', 'Users'] }),
    updateTariff: build.mutation({ queryFn: createQueryFn(updateTariff), invalidatesTags: ['Tariffs'] }),
  }),
});
