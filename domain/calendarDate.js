// Arithmetic on `YYYY-MM-DD` strings. It uses no Date, so the device's zone has no effect.
import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

const EPOCH_YEAR = 1970;
const EPOCH_WEEKDAY = 4; // 1970-01-01 was a Thursday.
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const FEBRUARY_INDEX = 1;

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const padTwoDigits = (value) => (value < 10 ? `0${value}` : value);
const countLeapYearsThrough = (year) =>
  Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);

export const getYear = (date) => Number(date.slice(0, 4));
export const getMonthDay = (date) => readTwoDigits(date, 8);

function readTwoDigits(text, index) {
  return 10 * Number(text[index]) + Number(text[index + 1]);
}

/** Months since January of year 0. */
export function toMonthNumber(date) {
  return getYear(date) * monthsInYear + readTwoDigits(date, 5) - 1;
}

/** The day number of a month's first day. */
function getMonthStart(monthNumber) {
  const year = Math.floor(monthNumber / monthsInYear);
  const monthIndex = monthNumber % monthsInYear;
  const lastFebruaryYear = monthIndex > FEBRUARY_INDEX ? year : year - 1;
  const leapDayCount = countLeapYearsThrough(lastFebruaryYear) - countLeapYearsThrough(EPOCH_YEAR);
  return (year - EPOCH_YEAR) * 365 + leapDayCount + DAYS_BEFORE_MONTH[monthIndex];
}

/** Days since 1970-01-01. */
export function toDayNumber(date) {
  return getMonthStart(toMonthNumber(date)) + getMonthDay(date) - 1;
}

export function fromDayNumber(dayNumber) {
  // The average month length gives the month to within one, so the search starts one above.
  let monthNumber = Math.floor((EPOCH_YEAR + dayNumber / daysInYear) * monthsInYear) + 1;
  while (getMonthStart(monthNumber) > dayNumber) monthNumber -= 1;

  const month = padTwoDigits((monthNumber % monthsInYear) + 1);
  const monthDay = padTwoDigits(dayNumber - getMonthStart(monthNumber) + 1);
  return `${Math.floor(monthNumber / monthsInYear)}-${month}-${monthDay}`;
}

/** The day number of `monthDay` in a month, or of that month's last day if it is shorter. */
export function clampToMonth(monthNumber, monthDay) {
  return Math.min(getMonthStart(monthNumber) + monthDay, getMonthStart(monthNumber + 1)) - 1;
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(fromDate, toDate) {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** 0 (Sunday) to 6. */
export function getWeekday(date) {
  return ((toDayNumber(date) % daysInWeek) + daysInWeek + EPOCH_WEEKDAY) % daysInWeek;
}

export function countDaysFromMonday(weekday) {
  return (weekday + daysInWeek - 1) % daysInWeek;
}

/** The Monday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -countDaysFromMonday(getWeekday(date)));
}

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && fromDayNumber(toDayNumber(value)) === value;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}
