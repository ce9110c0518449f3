import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { isResolved: false, account: null },
  reducers: {
    setAccount: (state, { payload: account }) => ({ isResolved: true, account }),
  },
  selectors: {
    selectIsAuthResolved: (state) => state.isResolved,
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.id ?? null,
  },
});

export const { setAccount } = authSlice.actions;
export const { selectAccount, selectIsAuthResolved, selectUserId } = authSlice.selectors;
