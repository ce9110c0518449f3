import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  // The household disappears partway through a deletion, which must not open Pairing.
  initialState: { isDeletingAccount: false },
  reducers: { setDeletingAccount: (state, { payload }) => ({ isDeletingAccount: payload }) },
  selectors: { selectIsDeletingAccount: (state) => state.isDeletingAccount },
});

export const { setDeletingAccount } = settingsSlice.actions;
export const { selectIsDeletingAccount } = settingsSlice.selectors;
