import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createChoreHistory } from '../test/support/choreHistory.js';

const DAILY = { repeat: 'daily' };
const MONDAYS = { repeat: 'weekly', weekdays: [1], startDate: '2027-01-04' };

describe('creating', () => {
  for (const [description, fields, expectedDate] of [
    ['a later month day stays in the month', { repeat: 'monthly', monthDay: 25 }, '2027-01-25'],
    ['an earlier month day', { repeat: 'monthly', monthDay: 5, interval: 6 }, '2027-02-05'],
    ['an earlier weekday', { repeat: 'weekly', weekdays: [1], interval: 4 }, '2027-01-18'],
    ['a past date is kept', { ...DAILY, startDate: '2026-12-24' }, '2026-12-24'],
  ]) {
    test(`${description}: first due ${expectedDate}`, () => {
      const history = createChoreHistory({ startDate: '2027-01-12', ...fields });
      assert.equal(history.chore.nextDue, expectedDate);
    });
  }
});

describe('editing', () => {
  test('other fields keeps an overdue date', () => {
    const history = createChoreHistory(MONDAYS);
    history.setTime('2027-01-06 10:00');
    assert.equal(history.edit({ title: 'Bins', dueTime: '07:00' }).chore.nextDue, '2027-01-04');
  });

  test('the order of the weekdays is no schedule change', () => {
    const history = createChoreHistory({ ...MONDAYS, weekdays: [1, 4] });
    assert.equal(history.edit({ weekdays: [4, 1], monthDay: 9 }).chore.nextDue, '2027-01-04');
  });

  test('the repeat settings recomputes from today', () => {
    assert.equal(createChoreHistory(MONDAYS).edit({ weekdays: [3] }).chore.nextDue, '2027-01-13');
  });

  test('the repeat settings does not reopen a completed date', () => {
    const history = createChoreHistory(DAILY);
    history.complete();
    assert.equal(history.edit({ repeat: 'weekly', weekdays: [1] }).chore.nextDue, '2027-01-18');
  });

  test('the first due date may reopen a completed date', () => {
    const history = createChoreHistory({ ...DAILY, startDate: '2027-01-12' });
    history.complete();
    assert.equal(history.edit({ startDate: '2027-01-11' }).chore.nextDue, '2027-01-11');
  });

  test('a stale copy does not reopen a date completed since', () => {
    const history = createChoreHistory({ ...DAILY, startDate: '2027-01-01' });
    const seenChore = history.chore;
    history.edit({ startDate: '2027-01-11' });
    history.complete();
    assert.equal(history.edit({ notes: 'Glass' }, seenChore).chore.nextDue, '2027-01-12');
  });

  test('a stale copy does not reopen a date completed before a later first due date', () => {
    const history = createChoreHistory(DAILY);
    const seenChore = history.chore;
    history.complete();
    history.edit({ startDate: '2027-01-15' });
    assert.equal(history.edit({ notes: 'Glass' }, seenChore).chore.nextDue, '2027-01-12');
  });

  test('a stale copy does not reopen a one-off finished since', () => {
    const history = createChoreHistory();
    const seenChore = history.chore;
    history.edit({ startDate: '2027-01-15' });
    history.complete();
    assert.equal(history.edit({ notes: 'Glass' }, seenChore).chore.status, 'done');
  });

  test('the date of a finished one-off activates it, even in the past', () => {
    const history = createChoreHistory();
    history.complete();
    const { status, nextDue } = history.edit({ startDate: '2027-01-02' }).chore;
    assert.deepEqual([status, nextDue], ['active', '2027-01-02']);
  });

  test('an old repeating chore into a one-off makes it due today', () => {
    assert.equal(createChoreHistory(MONDAYS).edit({ repeat: 'none' }).chore.nextDue, '2027-01-11');
  });

  test('the schedule of a paused chore leaves it paused', () => {
    const history = createChoreHistory(DAILY);
    history.pause();
    assert.equal(history.edit({ interval: 2 }).chore.status, 'paused');
  });
});

describe('resuming', () => {
  for (const [description, fields, expectedDate] of [
    ['a repeating chore takes the first occurrence from today', MONDAYS, '2027-01-25'],
    ['a one-off whose date has passed makes it due today', {}, '2027-01-20'],
    ['a future one-off keeps its date', { startDate: '2027-03-01' }, '2027-03-01'],
  ]) {
    test(description, () => {
      const history = createChoreHistory(fields);
      history.pause();
      history.setTime('2027-01-20 10:00');
      assert.equal(history.resume().chore.nextDue, expectedDate);
    });
  }

  test("does not reopen today's completed occurrence", () => {
    const history = createChoreHistory(DAILY);
    history.complete();
    history.pause();
    assert.equal(history.resume().chore.nextDue, '2027-01-12');
  });
});
