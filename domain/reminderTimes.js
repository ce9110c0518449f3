import { millisecondsInHour } from 'date-fns/constants';

import { addDays } from './calendarDate.js';
import { getZonedDate, toTimestamp } from './householdTime.js';

export const DEFAULT_DIGEST_TIME = '08:00';
export const UNTIMED_REMINDER_TIME = '09:00';
export const MAX_MESSAGE_DELAY_MS = 2 * millisecondsInHour;

/**
 * When the current occurrence is due and when its reminder setting asks to be sent.
 *
 * @returns {{ dueAt: number, remindAt: number } | null} Null if the chore has no reminder.
 */
export function getReminderTimes(chore, timeZone) {
  if (chore.status !== 'active' || chore.reminder === 'off') return null;
  const time = chore.dueTime ?? UNTIMED_REMINDER_TIME;
  const dueAt = toTimestamp(chore.nextDue, time, timeZone);

  if (chore.reminder === 'h1') return { dueAt, remindAt: dueAt - millisecondsInHour };
  if (chore.reminder === 'd1') {
    // The same wall-clock time, which is 23 or 25 hours earlier across a clock change.
    return { dueAt, remindAt: toTimestamp(addDays(chore.nextDue, -1), time, timeZone) };
  }
  return { dueAt, remindAt: dueAt };
}

/** The reminder time, or else the due time, whichever is still ahead; otherwise null. */
export function chooseSendTime({ remindAt, dueAt }, now) {
  return [remindAt, dueAt].find((timestamp) => timestamp >= now) ?? null;
}

export function getNextDigestTime(digestTime, after, timeZone) {
  const date = getZonedDate(after, timeZone);
  const sameDayTime = toTimestamp(date, digestTime, timeZone);
  return sameDayTime > after ? sameDayTime : toTimestamp(addDays(date, 1), digestTime, timeZone);
}
