import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BERLIN, buildChore, parseZonedTime } from '../test/support/fixtures.js';
import { countMissedOccurrences, dueMoment, dueState } from './dueState.js';

const SPRING_GAP = { nextDue: '2027-03-28', dueTime: '02:30' };
const AUTUMN_OVERLAP = { nextDue: '2027-10-31', dueTime: '02:30' };

const DUE_STATE_CASES = [
  ['an untimed chore the day before', {}, '2027-01-10T22:59:59.999Z', 'upcoming'],
  ['an untimed chore from 00:00', {}, '2027-01-10T23:00Z', 'today'],
  ['an untimed chore in its last millisecond', {}, '2027-01-11T22:59:59.999Z', 'today'],
  ['an untimed chore from the next 00:00', {}, '2027-01-11T23:00Z', 'overdue'],
  ['a timed chore at its due time', { dueTime: '19:00' }, '2027-01-11T18:00Z', 'today'],
  ['a timed chore later that day', { dueTime: '19:00' }, '2027-01-11T18:00:01Z', 'overdue'],
  ['a paused chore long after its date', { status: 'paused' }, '2027-06-01T00:00Z', 'upcoming'],
  ['a skipped 02:30 at 03:10', SPRING_GAP, '2027-03-28T01:10Z', 'today'],
  ['a repeated 02:30 at the second 02:10', AUTUMN_OVERLAP, '2027-10-31T01:10Z', 'overdue'],
];

for (const [description, overrides, instant, expectedState] of DUE_STATE_CASES) {
  test(`${description} is ${expectedState}`, () => {
    assert.equal(dueState(buildChore(overrides), new Date(instant), BERLIN), expectedState);
  });
}

test('an evening in New York is due on the next UTC day', () => {
  const chore = buildChore({ nextDue: '2027-01-18', dueTime: '20:30' });
  assert.deepEqual(dueMoment(chore, 'America/New_York'), new Date('2027-01-19T01:30Z'));
});

test('a 25-hour day ends after its repeated hour', () => {
  const chore = buildChore({ nextDue: '2027-04-03' });
  assert.deepEqual(dueMoment(chore, 'America/Santiago'), new Date('2027-04-04T03:59:59.999Z'));
});

test("today's occurrence counts as missed only after its due time", () => {
  const chore = buildChore({ repeat: 'daily', dueTime: '19:00' });
  const countAt = (time) => countMissedOccurrences(chore, parseZonedTime(time), BERLIN);
  assert.deepEqual([countAt('2027-01-25 18:59'), countAt('2027-01-25 19:01')], [14, 15]);
});
