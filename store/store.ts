import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Dependencies } from '@/services/dependencies';
import { accountSlice } from './accountSlice';
import { api } from './api';
import { toastSlice } from './toastSlice';

const rootReducer = combineSlices(accountSlice, toastSlice, api);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, Dependencies, UnknownAction>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Actions carry passwords.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every cached session on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
