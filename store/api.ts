import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { SerializedAppError } from '@/domain/errors';

const baseQuery = fakeBaseQuery<SerializedAppError>();
export type BaseQuery = typeof baseQuery;

/** The query cache. Each feature injects its endpoints from its own file. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Sessions', 'Tariffs', 'Sites', 'Users'],
  // Results depend on the clock as well as on writes, so a screen that regains focus reads again.
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 5,
  endpoints: () => ({}),
});
