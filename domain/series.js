// Numbers a schedule's occurrences from 0 in closed form, so no lookup depends on the series' age.
import { daysInWeek } from 'date-fns/constants';

import {
  clampToMonth,
  countDaysFromMonday,
  getWeekday,
  toDayNumber,
  toMonthNumber,
} from './calendarDate.js';

/**
 * @typedef {object} Series
 * @property {(index: number) => number} getDayNumber The day of the occurrence with that index.
 * @property {(date: string) => number} countBefore The number of occurrences before `date`, which
 *   is also the index of the first one on or after it.
 */

function createDailySeries({ startDate, interval }) {
  const anchorDay = toDayNumber(startDate);
  return {
    getDayNumber: (index) => anchorDay + index * interval,
    countBefore: (date) => Math.max(0, Math.ceil((toDayNumber(date) - anchorDay) / interval)),
  };
}

function createWeeklySeries({ startDate, interval, weekdays }) {
  const offsets = weekdays.map(countDaysFromMonday).sort((first, second) => first - second);
  const countOffsetsBefore = (limit) => offsets.filter((offset) => offset < limit).length;
  const cycleLength = interval * daysInWeek;

  const startOffset = countDaysFromMonday(getWeekday(startDate));
  const passedCount = countOffsetsBefore(startOffset);
  const startsNextWeek = passedCount === offsets.length;
  const anchorMonday = toDayNumber(startDate) - startOffset + (startsNextWeek ? daysInWeek : 0);
  const omittedCount = startsNextWeek ? 0 : passedCount;

  return {
    getDayNumber(index) {
      const position = index + omittedCount;
      const cycleIndex = Math.floor(position / offsets.length);
      return anchorMonday + cycleIndex * cycleLength + offsets[position % offsets.length];
    },
    countBefore(date) {
      const elapsedDays = Math.max(0, toDayNumber(date) - anchorMonday);
      const fullCycleCount = Math.floor(elapsedDays / cycleLength);
      const partialCount = countOffsetsBefore(elapsedDays % cycleLength);
      return Math.max(0, fullCycleCount * offsets.length + partialCount - omittedCount);
    },
  };
}

function createMonthlySeries({ startDate, interval, monthDay }) {
  function findMonthOnOrAfter(date) {
    const month = toMonthNumber(date);
    return clampToMonth(month, monthDay) >= toDayNumber(date) ? month : month + 1;
  }

  const anchorMonth = findMonthOnOrAfter(startDate);
  return {
    getDayNumber: (index) => clampToMonth(anchorMonth + index * interval, monthDay),
    countBefore: (date) =>
      Math.max(0, Math.ceil((findMonthOnOrAfter(date) - anchorMonth) / interval)),
  };
}

/**
 * @param {import('./shapes.js').Schedule} schedule
 * @returns {Series}
 */
export function createSeries(schedule) {
  switch (schedule.repeat) {
    case 'daily':
      return createDailySeries(schedule);
    case 'weekly':
      return createWeeklySeries(schedule);
    case 'monthly':
      return createMonthlySeries(schedule);
    default:
      throw new RangeError(`repeat must be daily, weekly or monthly, got ${schedule.repeat}`);
  }
}
