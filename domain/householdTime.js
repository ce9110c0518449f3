// The only module that converts between instants and a household's wall clock. Within hours of a
// clock change date-fns-tz depends on the device's zone, so it is asked only about adjacent days.
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { fromDayNumber, toDayNumber } from './calendarDate.js';
import { resolveZoneName } from './timeZoneNames.js';

const MAX_CACHE_SIZE = 4096;
const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

// Intl calls are slow on Android, and a list asks for the same few values once per chore.
function memoize(computeValue) {
  const cache = new Map();
  return (...parameters) => {
    const key = parameters.join();
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(key)) cache.set(key, computeValue(...parameters));
    return cache.get(key);
  };
}

const getOffsetAtWallClock = memoize((wallClockMs, timeZone) =>
  getTimezoneOffset(resolveZoneName(timeZone), new Date(wallClockMs)),
);

const getWallClockFormat = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone: resolveZoneName(timeZone) }),
);

const readWallClock = memoize((timestamp, timeZone) => {
  const parts = getWallClockFormat(timeZone).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
});

/** The wall clock at an instant, to the minute, as if it were a UTC timestamp. */
const toWallClockMs = (instant, timeZone) => readWallClock(Number(instant), timeZone);

function parseClockTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * millisecondsInHour + minutes * millisecondsInMinute;
}

export function isClockTime(value) {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** @param {Date | number} instant */
export function getZonedDate(instant, timeZone) {
  return fromDayNumber(Math.floor(toWallClockMs(instant, timeZone) / millisecondsInDay));
}

/** @param {Date | number} instant */
export function getZonedTime(instant, timeZone) {
  return new Date(toWallClockMs(instant, timeZone)).toISOString().slice(11, 16);
}

export function hasSameUtcOffset(instant, firstZone, secondZone) {
  return toWallClockMs(instant, firstZone) === toWallClockMs(instant, secondZone);
}

/**
 * The epoch milliseconds of a wall-clock time. A time that the zone skips moves forward by the
 * length of the gap; one that it repeats resolves to the first pass.
 */
export function toTimestamp(date, time, timeZone) {
  const midnightMs = toDayNumber(date) * millisecondsInDay;
  const wallClockMs = midnightMs + parseClockTime(time);
  const withOldOffset =
    wallClockMs - getOffsetAtWallClock(midnightMs - millisecondsInDay, timeZone);
  const withNewOffset =
    wallClockMs - getOffsetAtWallClock(midnightMs + 2 * millisecondsInDay, timeZone);
  if (withOldOffset === withNewOffset) return withOldOffset;

  const exactMatch = [withOldOffset, withNewOffset].find(
    (candidate) => toWallClockMs(candidate, timeZone) === wallClockMs,
  );
  return exactMatch ?? withOldOffset;
}

export function getDayStart(date, timeZone) {
  return toTimestamp(date, '00:00', timeZone);
}
