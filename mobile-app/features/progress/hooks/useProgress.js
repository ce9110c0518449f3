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
  const period = useCompletions({ since: getDayStart(weekStarts[0], timeZone) });
  // The streak can reach back further than the period.
  const lastLate = useCompletions({ isLate: true, maxCount: 1 });
  const listeners = [period.listener, lastLate.listener];

  const members = useMemo(
    () =>
      householdMembers.map((member) => ({
        ...member,
        ...summarizeMemberProgress(period.completions, { userId: member.id, weekStarts, timeZone }),
      })),
    [householdMembers, period.completions, weekStarts, timeZone],
  );

  return {
    weekStarts,
    members,
    streakDays: countStreakDays({
      household,
      chores,
      now,
      lastLateCompletion: lastLate.completions[0],
    }),
    listener: {
      isLoaded: listeners.every(({ isLoaded }) => isLoaded),
      hasFailed: listeners.some(({ hasFailed }) => hasFailed),
      retry: () => listeners.forEach(({ retry }) => retry()),
    },
  };
}
