import { millisecondsInHour } from 'date-fns/constants';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 48 * millisecondsInHour;

// Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

/** Ignores case, spaces and any dash that a keyboard substitutes for a hyphen. */
export function normalizeInviteCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}
