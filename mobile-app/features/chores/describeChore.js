// The sentences that describe a chore. `wording` is `{ t, formatters }`.
import {
  countDaysBetween,
  countMissedOccurrences,
  dueMoment,
  getZonedDate,
  WEEKDAYS_FROM_MONDAY,
} from '@twomugs/domain';

const MINUTE_MS = 60_000;

// Hermes has no Intl.ListFormat.
function joinWords(words, t) {
  if (words.length === 1) return words[0];
  return t('common.listEnd', { start: words.slice(0, -1).join(', '), last: words.at(-1) });
}

/** For example "Every 2 weeks on Mon and Thu at 19:00". */
export function describeSchedule(chore, today, { t, formatters }) {
  const { repeat, interval, weekdays, monthDay, nextDue, dueTime } = chore;
  const values = {};
  if (repeat === 'none') values.date = formatters.formatDate(nextDue, today);
  else values.frequency = t(`chores.every.${repeat}`, { count: interval });
  if (repeat === 'monthly') values.day = t('chores.monthDay', { count: monthDay, ordinal: true });
  if (repeat === 'weekly') {
    const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
    values.weekdays = joinWords(
      orderedWeekdays.map((weekday) => formatters.formatWeekday(weekday, 'short')),
      t,
    );
  }
  return appendTime(t(`chores.schedule.${repeat}`, values), dueTime, { t, formatters });
}

function appendTime(text, time, { t, formatters }) {
  return time ? t('chores.atTime', { text, time: formatters.formatTime(time) }) : text;
}

/** For example "Tomorrow at 19:00". `time` may be null. */
export function describeDateTime({ date, time, today }, wording) {
  return appendTime(wording.formatters.formatRelativeDate(date, today), time, wording);
}

function describeDelay(chore, now, timeZone, t) {
  const dayCount = countDaysBetween(chore.nextDue, getZonedDate(now, timeZone));
  if (dayCount > 0) return t('chores.daysLate', { count: dayCount });
  const minuteCount = Math.max(1, Math.floor((now - dueMoment(chore, timeZone)) / MINUTE_MS));
  if (minuteCount < 60) return t('chores.minutesLate', { count: minuteCount });
  return t('chores.hoursLate', { count: Math.floor(minuteCount / 60) });
}

/** For example "6 days late · 3 missed". Null unless the chore is overdue. */
export function describeLateness(chore, now, timeZone, t) {
  const missedCount = countMissedOccurrences(chore, now, timeZone);
  if (missedCount === 0) return null;
  const delay = describeDelay(chore, now, timeZone, t);
  return missedCount > 1 ? t('chores.lateAndMissed', { delay, count: missedCount }) : delay;
}
