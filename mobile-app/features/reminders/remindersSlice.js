import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  // Null until checked; then the permission, or "unregistered" if registering the device failed.
  initialState: { pushStatus: null },
  reducers: { setPushStatus: (state, { payload: pushStatus }) => ({ pushStatus }) },
  selectors: { selectPushStatus: (state) => state.pushStatus },
});

export const { setPushStatus } = remindersSlice.actions;
export const { selectPushStatus } = remindersSlice.selectors;
