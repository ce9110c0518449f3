import { addDays, countDaysBetween } from './calendarDate.js';
import { getDayStart, getZonedDate, toTimestamp } from './householdTime.js';
import { countOccurrencesThrough } from './recurrence.js';

/**
 * The last instant at which the chore is on time: its due time, or the day's final millisecond.
 *
 * @returns {Date}
 */
export function dueMoment({ nextDue, dueTime }, timeZone) {
  if (dueTime) return new Date(toTimestamp(nextDue, dueTime, timeZone));
  return new Date(getDayStart(addDays(nextDue, 1), timeZone) - 1);
}

/** @returns {'overdue' | 'today' | 'upcoming'} */
export function dueState(chore, now, timeZone) {
  const today = getZonedDate(now, timeZone);
  const isInactive = chore.status === 'paused' || chore.status === 'done';
  if (isInactive || chore.nextDue > today) return 'upcoming';
  // A clock change can move yesterday's due time into today, but no earlier day's.
  if (countDaysBetween(chore.nextDue, today) > 1) return 'overdue';
  return dueMoment(chore, timeZone) < now ? 'overdue' : 'today';
}

export function isOverdue(chore, now, timeZone) {
  return dueState(chore, now, timeZone) === 'overdue';
}

/** The number of open occurrences whose due moment has passed. */
export function countMissedOccurrences(chore, now, timeZone) {
  if (!isOverdue(chore, now, timeZone)) return 0;
  const today = getZonedDate(now, timeZone);
  const hasDueTimePassed = dueMoment({ nextDue: today, dueTime: chore.dueTime }, timeZone) < now;
  return countOccurrencesThrough(chore, hasDueTimePassed ? today : addDays(today, -1));
}
