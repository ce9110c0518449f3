import { addDays } from './calendarDate.js';
import { dueState } from './dueState.js';
import { getZonedDate } from './householdTime.js';
import { compareStrings } from './text.js';

const UPCOMING_DAY_COUNT = 7;
const UNTIMED_SORT_KEY = '24:00';

function compareByDueMoment(first, second) {
  return (
    compareStrings(first.nextDue, second.nextDue) ||
    compareStrings(first.dueTime ?? UNTIMED_SORT_KEY, second.dueTime ?? UNTIMED_SORT_KEY) ||
    compareStrings(first.title.toLowerCase(), second.title.toLowerCase()) ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Sorts the active chores into Today's three sections, each in the same order on every phone.
 *
 * @returns {Record<'overdue' | 'today' | 'upcoming', import('./shapes.js').Chore[]>}
 */
export function buildAgenda(chores, now, timeZone) {
  const lastDate = addDays(getZonedDate(now, timeZone), UPCOMING_DAY_COUNT);
  const listedChores = chores
    .filter((chore) => chore.status === 'active' && chore.nextDue <= lastDate)
    .sort(compareByDueMoment);

  const agenda = { overdue: [], today: [], upcoming: [] };
  for (const chore of listedChores) agenda[dueState(chore, now, timeZone)].push(chore);
  return agenda;
}
