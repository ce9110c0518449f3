import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getUserPath } from '@twomugs/domain';

import { SCHEDULED_MESSAGES, SENT_MESSAGES } from '../../backend/src/shared/database.js';
import { ALEX, createRange, SAM } from '../support/fixtures.js';
import { startPairedBackend } from './backendHarness.js';

const REMINDER = { dueTime: '19:00', reminder: 'at' };

async function startWithSharedReminder(context) {
  const backend = await startPairedBackend(context);
  await backend.writeChore(REMINDER);
  return backend;
}

const readTokens = async (backend, userId) =>
  (await backend.readPath(getUserPath(userId))).pushTokens;

describe('the scheduled run', () => {
  test('sends each message once when two runs overlap', async (context) => {
    const backend = await startWithSharedReminder(context);
    backend.setTime('2027-01-11 19:00');
    await Promise.all([backend.handlers.sendDueMessages(), backend.handlers.sendDueMessages()]);

    assert.deepEqual(backend.sentMessages.map(({ token }) => token).sort(), [ALEX, SAM]);
  });

  test('sends more messages than fit in one page', async (context) => {
    const backend = await startPairedBackend(context);
    for (const index of createRange(55)) {
      await backend.writeChore({ ...REMINDER, assignee: SAM }, `chore-${index}`);
    }
    assert.equal((await backend.runScheduleAt('2027-01-11 19:00')).length, 55);
  });

  test('retries only the send that failed', async (context) => {
    const backend = await startWithSharedReminder(context);
    const send = context.mock.method(backend.services.pushSender, 'send');
    send.mock.mockImplementationOnce(() => Promise.reject(new Error('Service unavailable')));

    const firstTokens = await backend.runScheduleAt('2027-01-11 19:00');
    const secondTokens = await backend.runScheduleAt('2027-01-11 19:01');

    assert.equal(firstTokens.length, 1);
    assert.deepEqual([...firstTokens, ...secondTokens].sort(), [ALEX, SAM]);
  });

  test('continues past a record that throws', async (context) => {
    const backend = await startWithSharedReminder(context);
    await backend.firestore.doc(`${SCHEDULED_MESSAGES}/corrupt`).set({ sendAt: new Date(0) });

    assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), [ALEX, SAM]);
    assert.match(backend.logLines[0], /corrupt failed/);
  });

  test('without a PushSender reports that, and records nothing as sent', async (context) => {
    const { services, firestore, logLines, runScheduleAt, countMatches } =
      await startWithSharedReminder(context);
    services.pushSender = null;
    await runScheduleAt('2027-01-11 19:00');

    assert.match(logLines[0], /No PushSender is set/);
    assert.equal(await countMatches(firestore.collectionGroup(SENT_MESSAGES)), 0);
    assert.equal(await countMatches(firestore.collection(SCHEDULED_MESSAGES)), 1);
  });
});

describe('a push token', () => {
  test('belongs to the user who registered it last', async (context) => {
    const backend = await startPairedBackend(context);
    await backend.callAs(ALEX, 'registerPushToken', { token: SAM });

    assert.deepEqual(await readTokens(backend, ALEX), [ALEX, SAM]);
    assert.deepEqual(await readTokens(backend, SAM), []);
  });

  test('receives nothing once it is unregistered', async (context) => {
    const backend = await startWithSharedReminder(context);
    await backend.callAs(SAM, 'unregisterPushToken', { token: SAM });
    assert.deepEqual(await backend.runScheduleAt('2027-01-11 19:00'), [ALEX]);
  });

  test('is removed when the sender reports it unregistered', async (context) => {
    const backend = await startWithSharedReminder(context);
    context.mock.method(backend.services.pushSender, 'send', async () => 'unregistered');
    await backend.runScheduleAt('2027-01-11 19:00');

    assert.deepEqual(await readTokens(backend, SAM), []);
  });
});
