import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALEX, SAM } from '../support/fixtures.js';
import { startPairedBackend } from './backendHarness.js';

async function startWithReminder(context, overrides) {
  const backend = await startPairedBackend(context);
  const fields = { repeat: 'daily', dueTime: '19:00', reminder: 'at', assignee: SAM, ...overrides };
  backend.createEvent = await backend.writeChore(fields);
  return backend;
}

test('a reminder names its chore and goes to the assignee', async (context) => {
  const backend = await startWithReminder(context);
  await backend.runScheduleAt('2027-01-11 19:00');

  assert.deepEqual(backend.sentMessages, [
    {
      token: SAM,
      title: 'Take out bins',
      body: 'Due today at 19:00',
      data: { kind: 'reminder', choreId: 'bins' },
    },
  ]);
});

test('an "either" chore reminds each partner once', async (context) => {
  const backend = await startWithReminder(context, { assignee: 'either', reminder: 'h1' });
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 18:00'), [ALEX, SAM]);
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), []);
});

for (const [description, overrides, previousMinute, expectedTime] of [
  [
    'an untimed chore',
    { dueTime: null, nextDue: '2027-01-12' },
    '2027-01-12 08:59',
    '2027-01-12 09:00',
  ],
  ['a reminder time already past', { reminder: 'd1' }, '2027-01-11 18:59', '2027-01-11 19:00'],
  [
    '1 day before, across the spring change',
    { reminder: 'd1', nextDue: '2027-03-28' },
    '2027-03-27 18:59',
    '2027-03-27 19:00',
  ],
  [
    '1 day before, across the autumn change',
    { reminder: 'd1', nextDue: '2027-10-31' },
    '2027-10-30 18:59',
    '2027-10-30 19:00',
  ],
  [
    'a due time that the zone skips',
    { dueTime: '02:30', nextDue: '2027-03-28' },
    '2027-03-28 03:29',
    '2027-03-28 03:30',
  ],
  [
    'a due time that the zone repeats',
    { dueTime: '02:30', nextDue: '2027-10-31' },
    '2027-10-31 02:29',
    '2027-10-31 02:30',
  ],
]) {
  test(`${description} is sent at ${expectedTime}`, async (context) => {
    const backend = await startWithReminder(context, overrides);
    assert.deepEqual(await backend.runScheduleAt(previousMinute), []);
    assert.deepEqual(await backend.runScheduleAt(expectedTime), [SAM]);
  });
}

test('a completion moves the reminder to the next occurrence', async (context) => {
  const backend = await startWithReminder(context);
  backend.setTime('2027-01-11 15:00');
  await backend.writeChore({ nextDue: '2027-01-12', lastCompletionId: 'first' });

  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), []);
  assert.deepEqual(await backend.runScheduleAt('2027-01-12 19:00'), [SAM]);
});

test('a paused chore has no reminder', async (context) => {
  const backend = await startWithReminder(context);
  await backend.writeChore({ status: 'paused' });
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), []);
});

test('a new due time gets one more reminder', async (context) => {
  const backend = await startWithReminder(context, { dueTime: '09:00', nextDue: '2027-01-12' });
  assert.deepEqual(await backend.runScheduleAt('2027-01-12 09:00'), [SAM]);
  backend.setTime('2027-01-12 10:00');
  await backend.writeChore({ dueTime: '17:00' });

  assert.deepEqual(await backend.runScheduleAt('2027-01-12 17:00'), [SAM]);
});

test('after a reminder, reassigning reminds only the new recipient', async (context) => {
  const backend = await startWithReminder(context, { reminder: 'h1' });
  await backend.runScheduleAt('2027-01-11 18:01');
  await backend.writeChore({ assignee: 'either' });

  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), [ALEX]);
});

test('an edit between the reminder time and the next run keeps the reminder', async (context) => {
  const backend = await startWithReminder(context);
  backend.setTime('2027-01-11 19:01');
  await backend.writeChore({ notes: 'Glass' });

  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:02'), [SAM]);
});

test('a redelivered old trigger event does not restore the old time', async (context) => {
  const backend = await startWithReminder(context);
  await backend.writeChore({ dueTime: '20:00' });
  await backend.handlers.handleChoreWrite(backend.createEvent);

  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), []);
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 20:00'), [SAM]);
});

test('once the assignee leaves, only the remaining partner is reminded', async (context) => {
  const backend = await startWithReminder(context);
  await backend.callAs(SAM, 'leaveHousehold');
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), [ALEX]);
});

test("a reminder follows a change of the household's zone", async (context) => {
  const backend = await startWithReminder(context);
  const before = await backend.readHousehold();
  await backend.callAs(ALEX, 'updateHousehold', { timezone: 'Europe/London' });
  const after = await backend.readHousehold();
  await backend.handlers.handleHouseholdWrite({
    before,
    after,
    eventTime: backend.services.clock.now(),
  });

  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:59'), []);
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 20:00'), [SAM]);
});

test('a reminder more than two hours late is dropped', async (context) => {
  const backend = await startWithReminder(context);
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 21:01'), []);
});

test('remindersOn: false silences only that user', async (context) => {
  const backend = await startWithReminder(context, { assignee: 'either' });
  await backend.writeUser(SAM, { remindersOn: false });
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), [ALEX]);
});
