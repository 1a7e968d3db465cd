import { setTheme } from '@/services/settings';
import { api } from './api';
import { createAccountQueryFn } from './queryFn';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    setTheme: build.mutation({ queryFn: createAccountQueryFn(setTheme) }),
  }),
});
