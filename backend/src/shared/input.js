import {
  isTimeZone,
  normalizeLine,
  validateDisplayName,
  validateHouseholdName,
} from '@twomugs/domain';

import { createInputError } from './callableErrors.js';

const MAX_INPUT_LENGTH = 4096;

export function parseString(input, field) {
  const value = input[field];
  if (typeof value !== 'string' || value === '' || value.length > MAX_INPUT_LENGTH) {
    throw createInputError(field, `a string of 1 to ${MAX_INPUT_LENGTH} characters`);
  }
  return value;
}

function parseLine(input, field, validateLine) {
  const line = normalizeLine(parseString(input, field));
  const error = validateLine(line);
  if (!error) return line;
  throw createInputError(field, error.max ? `at most ${error.max} characters` : 'more than spaces');
}

export const parseDisplayName = (input) => parseLine(input, 'displayName', validateDisplayName);
export const parseHouseholdName = (input) => parseLine(input, 'name', validateHouseholdName);

export function parseTimeZone(input) {
  const timezone = parseString(input, 'timezone');
  if (!isTimeZone(timezone)) throw createInputError('timezone', 'an IANA time zone name');
  return timezone;
}
