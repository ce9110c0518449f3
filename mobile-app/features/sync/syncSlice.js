import { createSelector, createSlice } from '@reduxjs/toolkit';

import { EMPTY_VIEW } from './engine/syncEngine.js';

/** Mirrors the sync engine's view; only the engine changes it. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: EMPTY_VIEW,
  reducers: { setSyncView: (state, { payload: view }) => view },
});

export const { setSyncView } = syncSlice.actions;

export const selectHasLoadedUser = (state) => state.sync.hasLoadedUser;
export const selectHasLoadedChores = (state) => state.sync.hasLoadedChores;
export const selectUser = (state) => state.sync.user;
export const selectHousehold = (state) => state.sync.household;
export const selectTimeZone = (state) => state.sync.household?.timezone;
export const selectKnownCompletions = (state) => state.sync.completions;
export const selectPendingChanges = (state) => state.sync.pendingChanges;
export const selectUnreadableCount = (state) => state.sync.unreadableCount;
export const selectIsOffline = (state) => state.sync.isOffline;
export const selectHasListenerError = (state) => state.sync.hasListenerError;

/** Null if the chore is deleted, undefined if it is not loaded. */
export const selectChoreById = (state, choreId) => state.sync.chores[choreId];

/** Active and paused chores, and the finished ones loaded so far. */
export const selectChores = createSelector([(state) => state.sync.chores], (chores) =>
  Object.values(chores).filter(Boolean),
);

export function selectHasFinishedChores(state) {
  return (
    state.sync.hasFinishedChores || selectChores(state).some(({ status }) => status === 'done')
  );
}

/** @returns {'rejected' | 'waiting' | null} A change in transit on a working connection is null. */
export function selectChoreSyncStatus(state, choreId) {
  const changes = selectPendingChanges(state).filter((change) => change.choreId === choreId);
  if (changes.some(({ isRejected }) => isRejected)) return 'rejected';
  return changes.length > 0 && selectIsOffline(state) ? 'waiting' : null;
}
