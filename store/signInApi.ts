import { getRemainingLockSeconds } from '@/services/authentication';
import { api } from './api';
import { createPublicQueryFn } from './queryFn';

export const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRemainingLockSeconds: build.query<number, void>({ queryFn: createPublicQueryFn(getRemainingLockSeconds) }),
  }),
});
