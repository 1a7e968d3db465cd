import type { Account } from '@/domain/account';
import { startApp } from '@/services/account';
import { signIn, signOut } from '@/services/authentication';
import type { Dependencies } from '@/services/dependencies';
import { completeSetup } from '@/services/setup';
import { setAccount } from './accountSlice';
import { api } from './api';
import type { AppThunk, RootState } from './store';
import { dismissToast } from './toastSlice';

/** Wraps a service that changes the signed-in user, and drops everything cached for the previous one. */
export function createAccountThunk<Input = void>(
  service: (dependencies: Dependencies, input: Input, state: RootState) => Promise<Account>,
): (input: Input) => AppThunk {
  return (input) => async (dispatch, getState, dependencies) => {
    dispatch(setAccount(await service(dependencies, input, getState())));
    dispatch(api.util.resetApiState());
    dispatch(dismissToast());
  };
}

export const accountThunks = {
  startApp: createAccountThunk(startApp),
  completeSetup: createAccountThunk(completeSetup),
  signIn: createAccountThunk(signIn),
  signOut: createAccountThunk(signOut),
};
