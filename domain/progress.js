import { daysInWeek } from 'date-fns/constants';

import { addDays, countDaysBetween, getLaterDate, getWeekStart } from './calendarDate.js';
import { isOverdue } from './dueState.js';
import { getDayStart, getZonedDate } from './householdTime.js';

/** The Mondays of the last `weekCount` weeks, oldest first, ending with the current week. */
export function listWeekStarts(today, weekCount) {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(currentWeekStart, (index + 1 - weekCount) * daysInWeek),
  );
}

/**
 * One member's figures for the given weeks. Skips count in neither figure.
 *
 * @returns {{ weeklyCounts: number[], totalCount: number, onTimeRate: number | null }}
 *   `onTimeRate` is 0 to 1, or null without completions.
 */
export function summarizeMemberProgress(completions, { userId, weekStarts, timeZone }) {
  const weekStartTimes = weekStarts.map((date) => getDayStart(date, timeZone));
  const periodEnd = getDayStart(addDays(weekStarts.at(-1), daysInWeek), timeZone);
  const counted = completions
    .filter(({ kind, completedBy }) => kind === 'done' && completedBy === userId)
    .filter(({ completedAt }) => completedAt >= weekStartTimes[0] && completedAt < periodEnd);

  const weeklyCounts = weekStarts.map(() => 0);
  for (const { completedAt } of counted) {
    weeklyCounts[weekStartTimes.findLastIndex((startTime) => startTime <= completedAt)] += 1;
  }
  const onTimeCount = counted.filter(({ onTime }) => onTime).length;
  const onTimeRate = counted.length > 0 ? onTimeCount / counted.length : null;
  return { weeklyCounts, totalCount: counted.length, onTimeRate };
}

/**
 * Days since a chore was last overdue; 0 while one is. `completions`, newest first, need only cover
 * those that the server has not yet recorded in `lastOverdueOn`.
 */
export function countStreakDays({ household, chores, completions, now }) {
  const { timezone, createdAt, lastOverdueOn } = household;
  if (chores.some((chore) => isOverdue(chore, now, timezone))) return 0;

  const lastLateCompletion = completions.find(({ onTime, isMoved }) => !onTime && !isMoved);
  const lastOverdueDate = [
    addDays(getZonedDate(createdAt, timezone), -1),
    lastOverdueOn,
    lastLateCompletion && getZonedDate(lastLateCompletion.completedAt, timezone),
  ]
    .filter(Boolean)
    .reduce(getLaterDate);
  return Math.max(0, countDaysBetween(lastOverdueDate, getZonedDate(now, timezone)));
}

/** Whether a write at `changedAt` took a chore out of the overdue state. `after` may be null. */
export function endsOverdueState({ before, after, changedAt, timeZone }) {
  return (
    isOverdue(before, changedAt, timeZone) && !(after && isOverdue(after, changedAt, timeZone))
  );
}
