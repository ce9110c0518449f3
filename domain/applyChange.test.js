import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createChoreHistory } from '../test/support/choreHistory.js';
import { ALEX, SAM } from '../test/support/fixtures.js';
import { dueMoment } from './dueState.js';

const DAILY = { repeat: 'daily' };
const MONDAYS = { repeat: 'weekly', weekdays: [1], startDate: '2027-01-04' };

describe('completing', () => {
  const ADVANCE_CASES = [
    [{ repeat: 'monthly', monthDay: 30, startDate: '2027-01-30' }, ['2027-02-28', '2027-03-30']],
    [{ repeat: 'monthly', monthDay: 31, startDate: '2028-01-31' }, ['2028-02-29', '2028-03-31']],
    [{ repeat: 'weekly', weekdays: [3, 6], startDate: '2027-01-09' }, ['2027-01-13', '2027-01-16']],
    [{ repeat: 'weekly', weekdays: [1, 4], interval: 2, startDate: '2027-01-14' }, ['2027-01-25']],
    [{ repeat: 'weekly', weekdays: [0, 1], interval: 2 }, ['2027-01-17', '2027-01-25']],
    [{ repeat: 'daily', interval: 3 }, ['2027-01-14', '2027-01-17']],
  ];
  for (const [schedule, expectedDates] of ADVANCE_CASES) {
    test(`${JSON.stringify(schedule)} advances to ${expectedDates}`, () => {
      const history = createChoreHistory(schedule);
      const actualDates = expectedDates.map(() => history.complete().chore.nextDue);
      assert.deepEqual(actualDates, expectedDates);
    });
  }

  test('leaves the editor fields unchanged', () => {
    const history = createChoreHistory({ ...MONDAYS, interval: 2, assignee: SAM });
    const { startDate, weekdays, interval, assignee } = history.complete().chore;
    assert.deepEqual([startDate, weekdays, interval, assignee], ['2027-01-04', [1], 2, SAM]);
  });

  test('early is on time for the due date', () => {
    const history = createChoreHistory({ repeat: 'weekly', weekdays: [4] });
    history.setTime('2027-01-12 10:00');
    const { chore, createdCompletion } = history.complete();
    assert.equal(createdCompletion.occurrenceDate, '2027-01-14');
    assert.equal(createdCompletion.onTime, true);
    assert.equal(chore.nextDue, '2027-01-21');
  });

  test('late advances from the due date, not from today', () => {
    const history = createChoreHistory(MONDAYS);
    history.setTime('2027-01-20 10:00');
    const { chore, createdCompletion } = history.complete();
    assert.equal(createdCompletion.onTime, false);
    assert.equal(chore.nextDue, '2027-01-11');
  });

  test('exactly at the due time is on time', () => {
    const history = createChoreHistory({ dueTime: '10:00' });
    assert.equal(history.complete().createdCompletion.onTime, true);
  });

  test("credits the author, not the chore's assignee", () => {
    const history = createChoreHistory({ ...DAILY, assignee: SAM });
    assert.equal(history.complete().createdCompletion.completedBy, ALEX);
  });

  test('keeps the weekday in a zone west of UTC', () => {
    const timeZone = 'America/New_York';
    const fields = { ...MONDAYS, startDate: '2027-01-11', dueTime: '20:30' };
    const { chore } = createChoreHistory(fields, timeZone).complete();
    assert.equal(chore.nextDue, '2027-01-18');
    assert.deepEqual(dueMoment(chore, timeZone), new Date('2027-01-19T01:30Z'));
  });

  test('a one-off twice conflicts', () => {
    const history = createChoreHistory();
    const seenChore = history.chore;
    assert.equal(history.complete(seenChore).chore.status, 'done');
    assert.equal(history.complete(seenChore).conflictReason, 'finished');
  });

  for (const [action, expectedReason] of [
    ['pause', 'paused'],
    ['delete', 'deleted'],
    ['skip', 'rescheduled'],
  ]) {
    test(`after a concurrent ${action} conflicts as ${expectedReason}`, () => {
      const history = createChoreHistory(DAILY);
      const seenChore = history.chore;
      history[action]();
      assert.equal(history.complete(seenChore).conflictReason, expectedReason);
    });
  }
});

describe('skipping', () => {
  test('records a skipped completion and advances', () => {
    const { chore, createdCompletion } = createChoreHistory(DAILY).skip();
    assert.equal(createdCompletion.kind, 'skipped');
    assert.equal(chore.nextDue, '2027-01-12');
  });

  test('does not finish a chore that became a one-off meanwhile', () => {
    const history = createChoreHistory(DAILY);
    const seenChore = history.chore;
    history.edit({ repeat: 'none' });
    assert.equal(history.skip(seenChore).conflictReason, 'rescheduled');
  });

  test('a catch-up keeps the latest occurrence open', () => {
    const history = createChoreHistory(MONDAYS);
    history.setTime('2027-01-20 10:00');
    const { chore, createdCompletion } = history.catchUp();
    const { kind, occurrenceDate, throughDate } = createdCompletion;
    assert.deepEqual([kind, occurrenceDate, throughDate], ['skipped', '2027-01-04', '2027-01-11']);
    assert.equal(chore.nextDue, '2027-01-18');
  });

  test('a catch-up starts after a date that was completed meanwhile', () => {
    const history = createChoreHistory({ ...DAILY, startDate: '2027-01-04' });
    const seenChore = history.chore;
    history.complete();
    const { occurrenceDate, throughDate } = history.catchUp(seenChore).createdCompletion;
    assert.deepEqual([occurrenceDate, throughDate], ['2027-01-05', '2027-01-10']);
  });
});

describe('undoing', () => {
  for (const [description, fields, action] of [
    ['a completion', { ...DAILY, interval: 2 }, 'complete'],
    ['a finished one-off', {}, 'complete'],
    ['a catch-up', MONDAYS, 'catchUp'],
  ]) {
    test(`${description} restores the chore and deletes the completion`, () => {
      const history = createChoreHistory(fields);
      const originalChore = history.chore;
      const { createdCompletion } = history[action]();
      const { chore, deletedCompletionId } = history.undo(createdCompletion);
      assert.deepEqual(chore, { ...originalChore, revision: 3 });
      assert.equal(deletedCompletionId, createdCompletion.id);
    });
  }

  test('keeps a title edited since', () => {
    const history = createChoreHistory(DAILY);
    const { createdCompletion } = history.complete();
    history.edit({ title: 'Recycling' });
    const { title, nextDue } = history.undo(createdCompletion).chore;
    assert.deepEqual([title, nextDue], ['Recycling', '2027-01-11']);
  });

  for (const [expectedReason, changeChore] of [
    ['superseded', (history) => history.complete()],
    ['paused', (history) => history.pause()],
    ['rescheduled', (history) => history.edit({ startDate: '2027-02-01' })],
  ]) {
    test(`conflicts once the chore is ${expectedReason}`, () => {
      const history = createChoreHistory(DAILY);
      const { createdCompletion } = history.complete();
      changeChore(history);
      assert.equal(history.undo(createdCompletion).conflictReason, expectedReason);
    });
  }
});

describe('editing', () => {
  test('never recreates a deleted chore', () => {
    const history = createChoreHistory();
    const seenChore = history.chore;
    history.delete();
    assert.equal(history.edit({ title: 'Recycling' }, seenChore).chore, null);
  });

  test('replaces an assignee who has left with "either"', () => {
    assert.equal(createChoreHistory().edit({ assignee: 'former' }).chore.assignee, 'either');
  });
});
