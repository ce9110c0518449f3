import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BERLIN, buildChore, MONDAY_MORNING } from '../test/support/fixtures.js';
import { buildAgenda } from './agenda.js';

function listIds(section, overridesList) {
  const agenda = buildAgenda(overridesList.map(buildChore), MONDAY_MORNING, BERLIN);
  return agenda[section].map(({ id }) => id);
}

test('overdue chores are ordered oldest first', () => {
  const ids = listIds('overdue', [
    { id: 'this-morning', dueTime: '08:00' },
    { id: 'last-week', nextDue: '2027-01-04' },
    { id: 'yesterday', nextDue: '2027-01-10' },
  ]);
  assert.deepEqual(ids, ['last-week', 'yesterday', 'this-morning']);
});

test("today's chores are ordered by time, untimed last", () => {
  const ids = listIds('today', [
    { id: 'anytime' },
    { id: 'evening', dueTime: '19:00' },
    { id: 'noon', dueTime: '12:00' },
  ]);
  assert.deepEqual(ids, ['noon', 'evening', 'anytime']);
});

test('upcoming covers tomorrow to today + 7', () => {
  const ids = listIds('upcoming', [
    { id: 'day-8', nextDue: '2027-01-19' },
    { id: 'day-7', nextDue: '2027-01-18' },
    { id: 'day-1', nextDue: '2027-01-12' },
  ]);
  assert.deepEqual(ids, ['day-1', 'day-7']);
});

test('equal chores have one order whatever the input order', () => {
  assert.deepEqual(listIds('today', [{ id: 'b' }, { id: 'a' }]), ['a', 'b']);
});

test('paused and finished chores are in no section', () => {
  const chores = [buildChore({ status: 'paused' }), buildChore({ status: 'done' })];
  assert.deepEqual(Object.values(buildAgenda(chores, MONDAY_MORNING, BERLIN)).flat(), []);
});
