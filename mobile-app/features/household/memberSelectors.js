import { createSelector } from '@reduxjs/toolkit';

import i18n from '../../i18n/index.js';
import { selectUserId } from '../auth/index.js';
import { selectHousehold, selectUser } from '../sync/index.js';

/** @typedef {{ id: string, name: string, initials: string, color: string, isMe: boolean }} Member */

// Indexed by order of joining, so that both phones agree.
const MEMBER_COLORS = ['firstMember', 'secondMember'];

const takeCharacters = (name, count) => [...name].slice(0, count).join('').toUpperCase();

/** @returns {Member[]} */
export const selectMembers = createSelector(
  [selectHousehold, selectUserId, (state) => selectUser(state)?.displayName],
  (household, userId, ownName) => {
    const memberIds = household?.memberIds ?? [];
    // The server copies a new name to the household later, so one's own comes from the user.
    const names = memberIds.map(
      (id) =>
        (id === userId ? ownName : household.memberNames?.[id]) ?? i18n.t('household.partner'),
    );
    const hasSharedInitial =
      new Set(names.map((name) => takeCharacters(name, 1))).size < names.length;

    return memberIds.map((id, index) => ({
      id,
      name: names[index],
      initials: takeCharacters(names[index], hasSharedInitial ? 2 : 1),
      color: MEMBER_COLORS[index],
      isMe: id === userId,
    }));
  },
);

export const selectMemberById = (state, userId) =>
  selectMembers(state).find(({ id }) => id === userId);
export const selectPartner = (state) => selectMembers(state).find(({ isMe }) => !isMe);
