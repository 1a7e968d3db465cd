import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { type SerializedAppError, serializeError } from '@/domain/errors';
import type { User } from '@/domain/user';
import { loadAccount } from '@/services/account';
import type { Dependencies } from '@/services/dependencies';
import { selectCurrentUser, selectCurrentUserOrNull, setAccount } from './accountSlice';
import type { RootState } from './store';

export type Service<Input, Result> = (dependencies: Dependencies, currentUser: User, input: Input) => Promise<Result>;
type QueryResult<Result> = { data: Result } | { error: SerializedAppError };
type QueryFn<Input, Result> = (input: Input, queryApi: BaseQueryApi) => Promise<QueryResult<Result>>;

/** Adapts a call that needs no signed-in user. */
export function createPublicQueryFn<Result, Input = void>(
  call: (dependencies: Dependencies, input: Input, queryApi: BaseQueryApi) => Promise<Result>,
): QueryFn<Input, Result> {
  return async (input, queryApi) => {
    try {
      const result = await call(queryApi.extra as Dependencies, input, queryApi);
      // RTK Query rejects `data: undefined`, which a void service would give.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

/** Adapts a service to an endpoint, which calls it as the signed-in user. */
export function createQueryFn<Result, Input = void>(service: Service<Input, Result>): QueryFn<Input, Result> {
  return createPublicQueryFn((dependencies, input: Input, { getState }) =>
    service(dependencies, selectCurrentUser(getState() as RootState), input),
  );
}

/** Like createQueryFn, for a service that can change the user's role, sites or settings. */
export function createAccountQueryFn<Result, Input = void>(service: Service<Input, Result>): QueryFn<Input, Result> {
  return createPublicQueryFn(async (dependencies, input: Input, { getState, dispatch }) => {
    const currentUser = selectCurrentUser(getState() as RootState);
    const result = await service(dependencies, currentUser, input);
    const account = await loadAccount(dependencies, currentUser.id);
    // A sign-out can complete while a long service runs, and setAccount would undo it.
    if (selectCurrentUserOrNull(getState() as RootState)?.id === currentUser.id) dispatch(setAccount(account));
    return result;
  });
}
