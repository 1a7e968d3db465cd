import type { Account } from '@/domain/account';
import { startApp } from '@/services/account';
import { signIn, signOut } from '@/services/authentication';
import type { Dependencies } from '@/services/dependencies';
import { resetData, type ResetInput } from '@/services/reset';
import { restoreBackup, type RestoreInput } from '@/services/restore';
import { completeSetup } from '@/services/setup';
import { selectCurrentUser, selectCurrentUserOrNull, setAccount } from './accountSlice';
import { api } from './api';
import type { AppThunk, RootState } from './store';
import { dismissToast } from './toastSlice';

/** Wraps a service that changes the signed-in user or replaces records, and drops everything cached. */
function createAccountThunk<Input = void>(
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
  restoreBackup: createAccountThunk((dependencies, input: RestoreInput, state) =>
    restoreBackup(dependencies, selectCurrentUserOrNull(state), input),
  ),
  resetData: createAccountThunk((dependencies, input: ResetInput, state) =>
    resetData(dependencies, selectCurrentUser(state), input),
  ),
};
