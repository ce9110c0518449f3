import { createDefaultFields, toTimestamp } from '@twomugs/domain';

export const BERLIN = 'Europe/Berlin';
export const HOUSEHOLD_ID = 'home';
export const ALEX = 'alex';
export const SAM = 'sam';

/** The Date of a wall-clock time such as "2027-01-11 19:00". */
export function parseZonedTime(text, timeZone = BERLIN) {
  const [date, time] = text.split(' ');
  return new Date(toTimestamp(date, time, timeZone));
}

// 11 January 2027 is a Monday.
export const MONDAY_MORNING = parseZonedTime('2027-01-11 10:00');
// The backend dates an invite code by the real clock, so to a phone at this time it is never expired.
export const PAST_MORNING = parseZonedTime('2026-01-05 10:00');
const CREATED_AT = parseZonedTime('2027-01-04 09:00').getTime();

export function buildFields(overrides) {
  return { ...createDefaultFields('2027-01-11'), title: 'Take out bins', ...overrides };
}

export function buildChore(overrides = {}) {
  const fields = buildFields(overrides);
  return {
    id: 'bins',
    householdId: HOUSEHOLD_ID,
    nextDue: fields.startDate,
    status: 'active',
    createdBy: ALEX,
    updatedBy: ALEX,
    updatedAt: CREATED_AT,
    lastCompletionId: null,
    lastOccurrence: null,
    revision: 1,
    ...fields,
  };
}

export function buildCompletion(overrides) {
  return {
    id: 'completion',
    choreId: 'bins',
    choreTitle: 'Take out bins',
    householdId: HOUSEHOLD_ID,
    occurrenceDate: '2027-01-11',
    completedBy: ALEX,
    completedAt: MONDAY_MORNING.getTime(),
    onTime: true,
    kind: 'done',
    ...overrides,
  };
}

export function buildHousehold(overrides) {
  return {
    id: HOUSEHOLD_ID,
    name: 'Maple Street',
    ownerId: ALEX,
    memberIds: [ALEX, SAM],
    memberNames: { [ALEX]: 'Alex', [SAM]: 'Sam' },
    inviteCode: null,
    inviteExpiresAt: null,
    timezone: BERLIN,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUser(overrides) {
  return {
    id: ALEX,
    displayName: 'Alex',
    householdId: HOUSEHOLD_ID,
    pushTokens: [],
    digestTime: '08:00',
    remindersOn: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}
