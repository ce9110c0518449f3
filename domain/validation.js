// Input rules for the forms and the callables. firestore.rules repeats the bounds for direct writes.
import { getYear, isCalendarDate } from './calendarDate.js';
import { normalizeChoreFields } from './choreFields.js';
import { isClockTime } from './householdTime.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCode.js';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HOUSEHOLD_NAME_LENGTH,
  MAX_INTERVAL,
  MAX_MONTH_DAY,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from './limits.js';
import { normalizeLine } from './text.js';

/** @typedef {{ type: string, min?: number, max?: number }} ValidationError */

function validateLength(text, max) {
  return text.length > max ? { type: 'tooLong', max } : null;
}

function validateRequiredLine(text, max) {
  const line = normalizeLine(text);
  return line === '' ? { type: 'required' } : validateLength(line, max);
}

function validateRange(value, min, max) {
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  return isValid ? null : { type: 'outOfRange', min, max };
}

function validateStartDate(date) {
  const isValid = isCalendarDate(date) && !validateRange(getYear(date), MIN_YEAR, MAX_YEAR);
  return isValid ? null : { type: 'invalidDate', min: MIN_YEAR, max: MAX_YEAR };
}

export const validateDisplayName = (text) => validateRequiredLine(text, MAX_DISPLAY_NAME_LENGTH);

export const validateHouseholdName = (text) =>
  validateRequiredLine(text, MAX_HOUSEHOLD_NAME_LENGTH);

export const validateClockTime = (time) => (isClockTime(time) ? null : { type: 'invalidTime' });

export function validateInviteCode(text) {
  const isValid = normalizeInviteCode(text).length === INVITE_CODE_LENGTH;
  return isValid ? null : { type: 'invalidCodeLength', max: INVITE_CODE_LENGTH };
}

/** @returns {Record<string, ValidationError | null>} The result for each field that can be wrong. */
export function validateChoreFields(values) {
  const { title, notes, startDate, dueTime, repeat, interval, weekdays, monthDay } =
    normalizeChoreFields(values);
  return {
    title: validateRequiredLine(title, MAX_TITLE_LENGTH),
    notes: validateLength(notes, MAX_NOTES_LENGTH),
    startDate: validateStartDate(startDate),
    dueTime: dueTime === null ? null : validateClockTime(dueTime),
    interval: validateRange(interval, 1, MAX_INTERVAL),
    weekdays: repeat === 'weekly' && weekdays.length === 0 ? { type: 'noWeekday' } : null,
    monthDay: repeat === 'monthly' ? validateRange(monthDay, 1, MAX_MONTH_DAY) : null,
  };
}
