import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@/domain/account';
import { AppError } from '@/domain/errors';

interface AccountState {
  /** Null until the database has opened. */
  account: Account | null;
}

const initialState: AccountState = { account: null };

function requireField<Field extends keyof Account>(
  { account }: AccountState,
  field: Field,
): NonNullable<Account[Field]> {
  const value = account?.[field];
  if (value === undefined || value === null) throw new AppError('accessDenied', `account.${field} is not set`);
  return value;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount: (_state, { payload }: PayloadAction<Account>) => ({ account: payload }),
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectCurrentUserOrNull: (state) => state.account?.currentUser ?? null,
    selectIsAdmin: (state) => state.account?.currentUser?.role === 'admin',
    selectTheme: (state) => state.account?.settings.theme ?? 'system',
    selectLastBackupAt: (state) => requireField(state, 'settings').lastBackupAt,
    selectSites: (state) => requireField(state, 'sites'),
    selectCurrency: (state) => requireField(state, 'settings').currency,
    // These two throw while signed out: the layout of (signed-in) renders no screen then.
    selectCurrentUser: (state) => requireField(state, 'currentUser'),
    selectCurrentSite: (state) => requireField(state, 'currentSite'),
  },
});

export const { setAccount } = accountSlice.actions;
export const {
  selectAccount,
  selectIsAdmin,
  selectLastBackupAt,
  selectTheme,
  selectSites,
  selectCurrency,
  selectCurrentUser,
  selectCurrentUserOrNull,
  selectCurrentSite,
} = accountSlice.selectors;
