import { completeCheckout } from '@/services/checkout';
import { recordEntry } from '@/services/entry';
import { voidSessions } from '@/services/sessions';
import { selectCurrentUser } from './accountSlice';
import { api } from './api';
import type { Service } from './queryFn';
import type { AppThunk } from './store';

function createSessionThunk<Input, Result>(service: Service<Input, Result>): (input: Input) => AppThunk<Result> {
  return (input) => (dispatch, getState, dependencies) =>
    // A refusal refreshes too, because it can mean that the screen showed an outdated status.
    service(dependencies, selectCurrentUser(getState()), input).finally(() =>
      dispatch(api.util.invalidateTags(['Sessions'])),
    );
}

/** The gate's writes. They are plain thunks, because a mutation's bookkeeping takes longer than their commit. */
export const sessionThunks = {
  recordEntry: createSessionThunk(recordEntry),
  completeCheckout: createSessionThunk(completeCheckout),
  voidSessions: createSessionThunk(voidSessions),
};
