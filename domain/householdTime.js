// The only module that converts between instants and a household's wall clock. It takes just the
// UTC offset from date-fns-tz, whose other conversions depend on the device's zone near a change.
import { format } from 'date-fns-tz/format';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { fromDayNumber, toDayNumber } from './calendarDate.js';

// A phone's zone database may know only one spelling of a renamed zone.
const RENAMED_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'Etc/UTC', 'GMT'],
];
const MAX_CACHED_OFFSETS = 4096;

const supportedZoneNames = new Map();
const cachedOffsets = new Map();

function isKnownToIntl(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function findSupportedZoneName(timeZone) {
  // Intl reads an undefined zone as the device's, and some engines accept a bare offset.
  if (typeof timeZone !== 'string' || !/^[A-Za-z]/.test(timeZone)) return undefined;
  if (!supportedZoneNames.has(timeZone)) {
    const spellings = RENAMED_ZONES.find((names) => names.includes(timeZone)) ?? [timeZone];
    const supportedName = spellings.find(isKnownToIntl);
    if (supportedName) supportedZoneNames.set(timeZone, supportedName);
  }
  return supportedZoneNames.get(timeZone);
}

function parseClockTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * millisecondsInHour + minutes * millisecondsInMinute;
}

function computeUtcOffset(timestamp, timeZone) {
  const supportedName = findSupportedZoneName(timeZone);
  if (!supportedName) throw new RangeError(`timeZone must be an IANA name, got ${timeZone}`);
  const offset = format(new Date(timestamp), 'xxx', { timeZone: supportedName });
  return (offset.startsWith('-') ? -1 : 1) * parseClockTime(offset.slice(1));
}

// Intl calls are slow on Android, and a list asks for the same few offsets once per chore.
function getUtcOffset(timestamp, timeZone) {
  const cacheKey = `${timeZone} ${Math.floor(timestamp / millisecondsInMinute)}`;
  if (!cachedOffsets.has(cacheKey)) {
    if (cachedOffsets.size >= MAX_CACHED_OFFSETS) cachedOffsets.clear();
    cachedOffsets.set(cacheKey, computeUtcOffset(timestamp, timeZone));
  }
  return cachedOffsets.get(cacheKey);
}

function toWallClockMs(instant, timeZone) {
  return Number(instant) + getUtcOffset(Number(instant), timeZone);
}

export function isTimeZone(value) {
  return findSupportedZoneName(value) !== undefined;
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
  const withOldOffset = wallClockMs - getUtcOffset(midnightMs - millisecondsInDay, timeZone);
  const withNewOffset = wallClockMs - getUtcOffset(midnightMs + 2 * millisecondsInDay, timeZone);
  if (withOldOffset === withNewOffset) return withOldOffset;

  const exactMatch = [withOldOffset, withNewOffset].find(
    (candidate) => toWallClockMs(candidate, timeZone) === wallClockMs,
  );
  return exactMatch ?? withOldOffset;
}

export function getDayStart(date, timeZone) {
  return toTimestamp(date, '00:00', timeZone);
}
