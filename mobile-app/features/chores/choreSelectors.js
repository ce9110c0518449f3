import { createSelector } from '@reduxjs/toolkit';
import { MAX_ACTIVE_CHORES, sortByTitle } from '@twomugs/domain';

import { selectChores } from '../sync/index.js';

export const selectIsAtChoreLimit = createSelector(
  [selectChores],
  (chores) => chores.filter(({ status }) => status === 'active').length >= MAX_ACTIVE_CHORES,
);

export const selectChoresByTitle = createSelector([selectChores], sortByTitle);
