// Arithmetic on `YYYY-MM-DD` strings. Everything runs in UTC, so the device's zone has no effect.
import { daysInWeek, millisecondsInDay, monthsInYear } from 'date-fns/constants';

const EPOCH_WEEKDAY = 4; // 1970-01-01 was a Thursday.

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const padTwoDigits = (value) => (value < 10 ? `0${value}` : value);

export const getYear = (date) => Number(date.slice(0, 4));
const getMonthIndex = (date) => Number(date.slice(5, 7)) - 1;
export const getMonthDay = (date) => Number(date.slice(8, 10));

/** Days since 1970-01-01. */
export function toDayNumber(date) {
  return Date.UTC(getYear(date), getMonthIndex(date), getMonthDay(date)) / millisecondsInDay;
}

export function fromDayNumber(dayNumber) {
  const midnight = new Date(dayNumber * millisecondsInDay);
  const month = padTwoDigits(midnight.getUTCMonth() + 1);
  return `${midnight.getUTCFullYear()}-${month}-${padTwoDigits(midnight.getUTCDate())}`;
}

/** Months since January of year 0. */
export function toMonthNumber(date) {
  return getYear(date) * monthsInYear + getMonthIndex(date);
}

/** The day number of `monthDay` in a month, or of that month's last day if it is shorter. */
export function clampToMonth(monthNumber, monthDay) {
  const year = Math.floor(monthNumber / monthsInYear);
  const monthIndex = monthNumber % monthsInYear;
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return Math.min(Date.UTC(year, monthIndex, monthDay), lastDayMs) / millisecondsInDay;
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
