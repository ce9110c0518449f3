import {
  countStreakDays,
  getDayStart,
  listWeekStarts,
  summarizeMemberProgress,
} from '@twomugs/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectMembers, useHouseholdClock } from '../../household/index.js';
import { selectChores, selectHousehold, useCompletions } from '../../sync/index.js';

/** The figures for the last `weekCount` weeks. Each member has `summarizeMemberProgress` merged in. */
export function useProgress(weekCount) {
  const { now, timeZone, today } = useHouseholdClock();
  const household = useSelector(selectHousehold);
  const chores = useSelector(selectChores);
  const householdMembers = useSelector(selectMembers);

  const weekStarts = useMemo(() => listWeekStarts(today, weekCount), [today, weekCount]);
  const { completions, listener } = useCompletions({ since: getDayStart(weekStarts[0], timeZone) });

  const members = useMemo(
    () =>
      householdMembers.map((member) => ({
        ...member,
        ...summarizeMemberProgress(completions, { userId: member.id, weekStarts, timeZone }),
      })),
    [householdMembers, completions, weekStarts, timeZone],
  );

  const streakDays = countStreakDays({ household, chores, completions, now });
  return { weekStarts, members, streakDays, listener };
}
