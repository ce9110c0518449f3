import { createRequire } from 'node:module';

// Node loads rrule's CommonJS build, which has no named exports.
export const { rrulestr: parseRruleText } = createRequire(import.meta.url)('rrule');

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function formatDaySelector({ repeat, weekdays, monthDay }) {
  if (repeat === 'daily') return '';
  if (repeat === 'weekly') return `;WKST=MO;BYDAY=${weekdays.map((day) => WEEKDAY_CODES[day])}`;
  if (monthDay <= 28) return `;BYMONTHDAY=${monthDay}`;
  // RFC 5545 omits a month that lacks the day; "the last of 28..monthDay" clamps instead.
  return `;BYMONTHDAY=${[28, 29, 30, 31].filter((day) => day <= monthDay)};BYSETPOS=-1`;
}

/** The RFC 5545 rule of a repeating schedule whose first occurrence is `anchorDate`. */
export function formatRruleText(schedule, anchorDate) {
  const frequency = `FREQ=${schedule.repeat.toUpperCase()};INTERVAL=${schedule.interval}`;
  const start = `DTSTART:${anchorDate.replaceAll('-', '')}T000000Z`;
  return `${start}\nRRULE:${frequency}${formatDaySelector(schedule)}`;
}
