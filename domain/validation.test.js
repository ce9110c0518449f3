import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildFields } from '../test/support/fixtures.js';
import { normalizeChoreFields } from './choreFields.js';
import { normalizeInviteCode } from './inviteCode.js';
import { validateChoreFields } from './validation.js';

function listErrors(overrides) {
  return Object.entries(validateChoreFields(buildFields(overrides)))
    .filter(([, error]) => error)
    .map(([field, error]) => `${field} ${error.type}`);
}

for (const [description, overrides, expectedError] of [
  ['a blank title', { title: ' \n ' }, 'title required'],
  ['a title of 61 characters', { title: 'x'.repeat(61) }, 'title tooLong'],
  ['notes of 301 characters', { notes: 'x'.repeat(301) }, 'notes tooLong'],
  ['29 February in a common year', { startDate: '2027-02-29' }, 'startDate invalidDate'],
  ['a half-typed year', { startDate: '0202-01-11' }, 'startDate invalidDate'],
  ['an empty date', { startDate: '' }, 'startDate invalidDate'],
  ['the time 24:00', { dueTime: '24:00' }, 'dueTime invalidTime'],
  ['interval 13', { repeat: 'daily', interval: 13 }, 'interval outOfRange'],
  ['a weekly chore without weekdays', { repeat: 'weekly' }, 'weekdays noWeekday'],
  ['month day 32', { repeat: 'monthly', monthDay: 32 }, 'monthDay outOfRange'],
]) {
  test(`rejects ${description}`, () => {
    assert.deepEqual(listErrors(overrides), [expectedError]);
  });
}

test('stray spaces do not count towards a limit', () => {
  assert.deepEqual(listErrors({ title: ` ${'x'.repeat(60)} `, notes: `${'x'.repeat(300)}\n` }), []);
});

test('a title keeps its accents, emoji and markup as text', () => {
  const { title } = normalizeChoreFields(buildFields({ title: '  Cafe\u0301   <b>👩‍❤️‍👨</b> ' }));
  assert.equal(title, 'Café <b>👩‍❤️‍👨</b>');
});

test('an invite code ignores case, spaces and dashes', () => {
  assert.equal(normalizeInviteCode(' ac3 – k-7m\n'), 'AC3K7M');
});
