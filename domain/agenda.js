import { addDays } from './calendarDate.js';
import { dueState } from './dueState.js';
import { getZonedDate } from './householdTime.js';
import { compareStrings } from './text.js';
import { compareByTitle } from './titleOrder.js';

const UPCOMING_DAY_COUNT = 7;
const UNTIMED_SORT_KEY = '24:00';

function compareByDueMoment(first, second) {
  return (
    compareStrings(first.nextDue, second.nextDue) ||
    compareStrings(first.dueTime ?? UNTIMED_SORT_KEY, second.dueTime ?? UNTIMED_SORT_KEY) ||
    compareByTitle(first, second)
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
  let section;
  for (const [index, chore] of listedChores.entries()) {
    // Chores with the same due moment are adjacent, and share one due state.
    const previous = listedChores[index - 1];
    if (chore.nextDue !== previous?.nextDue || chore.dueTime !== previous.dueTime) {
      section = agenda[dueState(chore, now, timeZone)];
    }
    section.push(chore);
  }
  return agenda;
}
