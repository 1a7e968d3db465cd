import {
  changePassword,
  createUser,
  deleteUser,
  getUserUsage,
  listUsers,
  resetPassword,
  updateUser,
} from '@/services/users';
import { api } from './api';
import { createAccountQueryFn, createQueryFn } from './queryFn';

export const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query({ queryFn: createQueryFn(listUsers), providesTags: ['Users'] }),
    // No tags: it initializes a form, which must outlive the deletion of its user.
    getUserUsage: build.query({ queryFn: createQueryFn(getUserUsage), keepUnusedDataFor: 0 }),

    createUser: build.mutation({ queryFn: createQueryFn(createUser), invalidatesTags: ['Users'] }),
    updateUser: build.mutation({ queryFn: createAccountQueryFn(updateUser), invalidatesTags: ['Users'] }),
    deleteUser: build.mutation({ queryFn: createAccountQueryFn(deleteUser), invalidatesTags: ['Users'] }),
    resetPassword: build.mutation({ queryFn: createQueryFn(resetPassword) }),
    changePassword: build.mutation({ queryFn: createQueryFn(changePassword) }),
  }),
});
