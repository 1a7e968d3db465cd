import { createCheckoutQuote } from '@/services/checkout';
import { getDashboard } from '@/services/dashboard';
import { findPlateMatches, getGateOverview } from '@/services/entry';
import { listLatestExits, resolveScan } from '@/services/exit';
import { printSessionPdf, shareSessionPdf, shareTicketImage } from '@/services/sessionDocuments';
import { getSessionDetail, listActiveSessions } from '@/services/sessions';
import { api } from './api';
import { createQueryFn } from './queryFn';

export const gateApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query({ queryFn: createQueryFn(getDashboard), providesTags: ['Sessions'] }),
    getGateOverview: build.query({ queryFn: createQueryFn(getGateOverview), providesTags: ['Sessions', 'Tariffs'] }),
    findPlateMatches: build.query({ queryFn: createQueryFn(findPlateMatches), providesTags: ['Sessions'] }),
    listActiveSessions: build.query({
      queryFn: createQueryFn(listActiveSessions),
      providesTags: ['Sessions', 'Tariffs'],
    }),
    listLatestExits: build.query({ queryFn: createQueryFn(listLatestExits), providesTags: ['Sessions'] }),
    getSessionDetail: build.query({
      queryFn: createQueryFn(getSessionDetail),
      providesTags: ['Sessions', 'Sites', 'Users'],
    }),

    // These write nothing. They are mutations so that they are never cached or refetched.
    resolveScan: build.mutation({ queryFn: createQueryFn(resolveScan) }),
    createCheckoutQuote: build.mutation({ queryFn: createQueryFn(createCheckoutQuote) }),
    shareTicketImage: build.mutation({ queryFn: createQueryFn(shareTicketImage) }),
    shareSessionPdf: build.mutation({ queryFn: createQueryFn(shareSessionPdf) }),
    printSessionPdf: build.mutation({ queryFn: createQueryFn(printSessionPdf) }),
  }),
});
