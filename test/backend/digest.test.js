import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALEX } from '../support/fixtures.js';
import { startPairedBackend } from './backendHarness.js';

/** One chore is due on 11 January, and Alex's digest is planned. */
async function startWithDigest(context, digestTime = '08:00') {
  const backend = await startPairedBackend(context);
  await backend.writeChore({});
  await backend.writeUser(ALEX, { digestTime });
  return backend;
}

test('the digest gives both counts', async (context) => {
  const backend = await startWithDigest(context);
  await backend.writeChore({ nextDue: '2027-01-12', dueTime: '07:00' }, 'early');
  await backend.writeChore({ nextDue: '2027-01-12' }, 'today');
  await backend.writeChore({ nextDue: '2027-01-13' }, 'tomorrow');

  assert.deepEqual(await backend.runScheduleAt('2027-01-12 08:00'), [ALEX]);
  assert.equal(backend.sentMessages[0].body, '1 due today, 2 overdue');
});

test('no digest is sent when the only chore is paused', async (context) => {
  const backend = await startWithDigest(context);
  await backend.writeChore({ status: 'paused' });
  assert.deepEqual(await backend.runScheduleAt('2027-01-12 08:00'), []);
});

test('a second run for the same minute sends no second digest', async (context) => {
  const backend = await startWithDigest(context);
  assert.deepEqual(await backend.runScheduleAt('2027-01-12 08:00'), [ALEX]);
  assert.deepEqual(await backend.runScheduleAt('2027-01-12 08:00'), []);
});

for (const [dayBefore, changeDay] of [
  ['2027-03-27', '2027-03-28'],
  ['2027-10-30', '2027-10-31'],
]) {
  test(`the digest stays at 08:00 across the clock change on ${changeDay}`, async (context) => {
    const backend = await startWithDigest(context);
    await backend.runScheduleAt(`${dayBefore} 08:00`);

    assert.deepEqual(await backend.runScheduleAt(`${changeDay} 07:59`), []);
    assert.deepEqual(await backend.runScheduleAt(`${changeDay} 08:00`), [ALEX]);
  });
}

test('a digest time that the zone repeats is sent once', async (context) => {
  const backend = await startWithDigest(context, '02:30');
  await backend.runScheduleAt('2027-10-30 12:00');
  await backend.runScheduleAt('2027-10-31 02:30');
  backend.advanceTime(3_600_000);
  await backend.handlers.sendDueMessages();

  assert.equal(backend.sentMessages.length, 1);
});
