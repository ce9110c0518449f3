import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  requestCatchUp,
  requestComplete,
  requestDelete,
  requestPause,
  requestSkip,
  requestUndo,
} from '@twomugs/domain';

import { ALEX, SAM } from '../support/fixtures.js';
import { createEditRequest, startCouple } from './startCouple.js';

const listDropReasons = (phone) => phone.listNotices('changeDropped').map(({ reason }) => reason);

function submitUndo(phone, completionId) {
  phone.submit((chore) => requestUndo(chore, phone.getView().completions[completionId]));
}

test('a completion is in the view before any I/O', async () => {
  const { alex } = await startCouple();
  alex.submit(requestComplete);
  assert.equal(alex.getChore().nextDue, '2027-01-12');
});

test("completing the partner's overdue chore credits the author and keeps the assignee", async () => {
  const { alex, sam, waitForSync, listCompletions } = await startCouple([
    { repeat: 'daily', startDate: '2027-01-10', assignee: SAM },
  ]);
  alex.submit(requestComplete);
  await waitForSync();

  const summaries = listCompletions().map(({ completedBy, onTime }) => ({ completedBy, onTime }));
  assert.deepEqual(summaries, [{ completedBy: ALEX, onTime: false }]);
  assert.equal(sam.getChore().assignee, SAM);
});

for (const repeat of ['daily', 'none']) {
  test(`repeat ${repeat}: an undo after 2 s restores the date and leaves no completion`, async () => {
    const { alex, sam, clock, waitForSync, listCompletions } = await startCouple([
      { repeat, interval: 2 },
    ]);
    const completionId = alex.submit(requestComplete);
    await clock.advance(2000);
    submitUndo(alex, completionId);
    await waitForSync();

    assert.deepEqual([sam.getChore().status, sam.getChore().nextDue], ['active', '2027-01-11']);
    assert.deepEqual(listCompletions(), []);
  });

  test(`repeat ${repeat}: of two simultaneous completions one is stored and one reported`, async () => {
    const { alex, sam, waitForSync, listCompletions } = await startCouple([{ repeat }]);
    alex.submit(requestComplete);
    sam.submit(requestComplete);
    await waitForSync();

    assert.equal(listCompletions().length, 1);
    assert.deepEqual([listDropReasons(alex), listDropReasons(sam)], [[], ['completedByPartner']]);
  });

  for (const listenerLatencyMs of [0, 10_000]) {
    test(`repeat ${repeat}: the row stays completed with a ${listenerLatencyMs} ms listener`, async () => {
      const { alex, waitForSync } = await startCouple([{ repeat }]);
      alex.getListenerLatencyMs = () => listenerLatencyMs;
      alex.views = [];
      alex.submit(requestComplete);
      await waitForSync();

      const revertedViews = alex.views.filter(({ chores }) => chores.bins?.revision === 1);
      assert.deepEqual(revertedViews, []);
    });
  }
}

test("one's own duplicate is stored once and not reported", async () => {
  const { alex, waitForSync, listCompletions } = await startCouple();
  const seenChore = alex.getChore();
  alex.submit(requestComplete);
  alex.submit((chore, now, timeZone) => requestComplete(seenChore, now, timeZone));
  await waitForSync();

  assert.equal(listCompletions().length, 1);
  assert.deepEqual(alex.notices, []);
});

test('a completion whose reply is lost is not applied twice', async () => {
  const { alex, waitForSync, listCompletions } = await startCouple();
  alex.lostReplyCount = 1;
  alex.submit(requestComplete);
  await waitForSync();

  assert.equal(listCompletions().length, 1);
  assert.deepEqual([alex.getChore().nextDue, alex.notices], ['2027-01-12', []]);
});

for (const [expectedReason, ...partnerRequests] of [
  ['completedByPartner', requestComplete, requestSkip, requestSkip],
  ['skipped', requestSkip, requestComplete],
  ['skipped', requestCatchUp],
  ['paused', requestPause],
  ['deleted', requestDelete],
  ['rescheduled', createEditRequest({ startDate: '2027-02-01' })],
]) {
  test(`an offline completion is dropped as ${expectedReason} after ${partnerRequests.length} partner changes`, async () => {
    const { alex, sam, waitForSync } = await startCouple([
      { repeat: 'daily', startDate: '2027-01-05' },
    ]);
    alex.setOnline(false);
    alex.submit(requestComplete);
    partnerRequests.forEach((createRequest) => sam.submit(createRequest));
    await waitForSync();
    alex.setOnline(true);
    await waitForSync();

    assert.deepEqual(listDropReasons(alex), [expectedReason]);
  });
}

test("an undo that arrives after the partner's next completion changes nothing", async () => {
  const { alex, sam, waitForSync, listCompletions } = await startCouple();
  const completionId = alex.submit(requestComplete);
  await waitForSync();
  alex.setOnline(false);
  submitUndo(alex, completionId);
  sam.submit(requestComplete);
  await waitForSync();
  alex.setOnline(true);
  await waitForSync();

  assert.equal(listCompletions().length, 2);
  assert.deepEqual(listDropReasons(alex), ['superseded']);
});

for (const [action, createRequest, repeat] of [
  ['complete', requestComplete, 'none'],
  ['complete', requestComplete, 'daily'],
  ['skip', requestSkip, 'daily'],
  ['pause', requestPause, 'daily'],
  ['delete', requestDelete, 'none'],
  ['edit', createEditRequest({ notes: 'Glass' }), 'daily'],
]) {
  test(`repeat ${repeat}: only the partner is told of a ${action}`, async () => {
    const { alex, sam, waitForSync } = await startCouple([{ repeat }]);
    alex.submit(createRequest);
    await waitForSync();

    const activities = [{ action, title: 'Take out bins' }];
    assert.deepEqual([alex.notices, sam.notices], [[], [{ type: 'partnerActivity', activities }]]);
  });
}

test("a finished chore leaves the partner's view when it is deleted", async () => {
  const { alex, sam, waitForSync } = await startCouple([{ repeat: 'none' }]);
  sam.submit(requestComplete);
  await waitForSync();
  sam.submit(requestDelete);
  await waitForSync();

  assert.equal(alex.getChore(), null);
});
