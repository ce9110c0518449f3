// How creating, editing and resuming set a chore's `nextDue` and `status`.
import { addDays, getLaterDate } from './calendarDate.js';
import { hasSameSchedule } from './choreFields.js';
import { firstOccurrence, isRepeating } from './recurrence.js';

/** The first occurrence on or after `today` that has not been completed or skipped. */
function findOpenOccurrence(schedule, today, lastOccurrence) {
  const earliestDate = lastOccurrence ? getLaterDate(today, addDays(lastOccurrence, 1)) : today;
  return firstOccurrence(schedule, earliestDate);
}

export function scheduleNewChore(fields) {
  return { status: 'active', nextDue: firstOccurrence(fields, fields.startDate) };
}

export function scheduleResumedChore(chore, today) {
  return { status: 'active', nextDue: findOpenOccurrence(chore, today, chore.lastOccurrence) };
}

/**
 * `isStartDateEdited` separates a date that this user changed from one that differs only because
 * the partner changed it meanwhile. Only the first may reopen a completed date.
 */
export function scheduleEditedChore(chore, { fields, isStartDateEdited, today }) {
  if (hasSameSchedule(chore, fields)) return {};
  const status = chore.status === 'paused' ? 'paused' : 'active';

  if (isStartDateEdited && fields.startDate !== chore.startDate) {
    const nextDue = isRepeating(fields) ? firstOccurrence(fields, today) : fields.startDate;
    const reopensDate = chore.lastOccurrence && nextDue <= chore.lastOccurrence;
    return { status, nextDue, ...(reopensDate && { lastOccurrence: null }) };
  }
  if (chore.status === 'done' && !isRepeating(fields)) return {};
  return { status, nextDue: findOpenOccurrence(fields, today, chore.lastOccurrence) };
}
