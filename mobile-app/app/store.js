import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { authSlice } from '../features/auth/index.js';
import { remindersSlice } from '../features/reminders/index.js';
import { settingsSlice } from '../features/settings/index.js';
import { syncSlice } from '../features/sync/index.js';

export function createStore() {
  return configureStore({
    reducer: combineSlices(authSlice, syncSlice, remindersSlice, settingsSlice),
    // There are no thunks, and the default development checks would walk 500 chores per action.
    middleware: () => [],
  });
}
