import { addDays, fromDayNumber, getLaterDate, toDayNumber } from './calendarDate.js';
import { createSeries } from './series.js';

export const isRepeating = (chore) => chore.repeat !== 'none';

/** The first occurrence on or after `onOrAfter`. A one-off whose date has passed falls on it. */
export function firstOccurrence(chore, onOrAfter) {
  if (!isRepeating(chore)) return getLaterDate(chore.startDate, onOrAfter);
  const series = createSeries(chore);
  return fromDayNumber(series.getDayNumber(series.countBefore(onOrAfter)));
}

/** The first occurrence later than `after`, or null for a one-off that has none left. */
export function nextOccurrence(chore, after) {
  if (!isRepeating(chore)) return chore.startDate > after ? chore.startDate : null;
  const { countBefore, getDayNumber } = createSeries(chore);
  const index = countBefore(after);
  const dayNumber = getDayNumber(index);
  return fromDayNumber(dayNumber > toDayNumber(after) ? dayNumber : getDayNumber(index + 1));
}

/** Up to `count` due dates, beginning with `nextDue`. */
export function listUpcomingDates(chore, count) {
  const dates = [chore.nextDue];
  while (isRepeating(chore) && dates.length < count) {
    dates.push(nextOccurrence(chore, dates.at(-1)));
  }
  return dates;
}

/** The number of occurrences from `nextDue` to `throughDate`, both included. */
export function countOccurrencesThrough(chore, throughDate) {
  if (throughDate < chore.nextDue) return 0;
  if (!isRepeating(chore)) return 1;
  const { countBefore } = createSeries(chore);
  return 1 + countBefore(addDays(throughDate, 1)) - countBefore(addDays(chore.nextDue, 1));
}

/**
 * What a catch-up does: it skips every open occurrence but the latest one on or before `today`.
 *
 * @returns {{ skippedCount: number, throughDate: string, nextDue: string } | null} Null when there
 *   is nothing to skip.
 */
export function planCatchUp(chore, today) {
  if (chore.status !== 'active' || !isRepeating(chore) || chore.nextDue >= today) return null;
  const skippedCount = countOccurrencesThrough(chore, today) - 1;
  if (skippedCount === 0) return null;

  const series = createSeries(chore);
  const latestIndex = series.countBefore(addDays(today, 1)) - 1;
  const getDate = (index) => fromDayNumber(series.getDayNumber(index));
  // An undo after a schedule edit can leave `nextDue` outside the series.
  const throughDate = skippedCount === 1 ? chore.nextDue : getDate(latestIndex - 1);
  return { skippedCount, throughDate, nextDue: getDate(latestIndex) };
}
