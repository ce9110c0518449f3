import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as domain from '@twomugs/domain';

import { STALL_TIMEOUT_MS } from '../../mobile-app/features/sync/engine/stallDetector.js';
import { ALEX, buildFields, createRange, HOUSEHOLD_ID } from '../support/fixtures.js';
import { createEditRequest, startCouple } from './startCouple.js';

const HOUR_MS = 3_600_000;

const requestNewChore = () =>
  domain.requestCreate({ id: 'new', householdId: HOUSEHOLD_ID }, buildFields({ repeat: 'daily' }));

test('a cold start without network shows all 35 chores and is offline', async () => {
  const { alex, waitForSync } = await startCouple(createRange(35).map((id) => ({ id: `${id}` })));
  alex.setOnline(false);
  await alex.restart();
  await waitForSync();

  const { chores, household, isOffline } = alex.getView();
  assert.deepEqual([Object.keys(chores).length, household.id, isOffline], [35, HOUSEHOLD_ID, true]);
});

test('an ordinary start and write are never reported as offline', async () => {
  const { alex, waitForSync } = await startCouple();
  alex.submit(domain.requestComplete);
  await waitForSync();
  assert.deepEqual(
    alex.views.filter(({ isOffline }) => isOffline),
    [],
  );
});

for (const [description, startOperation] of [
  ['a start', (phone) => phone.restart()],
  ['a write', (phone) => phone.submit(domain.requestComplete)],
]) {
  test(`${description} that cannot reach Firestore is offline until it does`, async () => {
    const { alex, clock, waitForSync } = await startCouple();
    alex.isReachable = false;
    await startOperation(alex);
    await clock.advance(STALL_TIMEOUT_MS);
    assert.equal(alex.getView().isOffline, true);

    alex.isReachable = true;
    await waitForSync();
    assert.equal(alex.getView().isOffline, false);
  });
}

test('every kind of change survives a kill and replays in order', async () => {
  const { alex, sam, server, waitForSync, listCompletions } = await startCouple();
  alex.setOnline(false);
  alex.submit(requestNewChore);
  alex.submit(createEditRequest({ title: 'Renamed' }), 'new');
  alex.submit(domain.requestComplete, 'new');
  alex.submit(domain.requestSkip, 'new');
  const undoneId = alex.submit(domain.requestComplete, 'new');
  alex.submit((chore) => domain.requestUndo(chore, alex.getView().completions[undoneId]), 'new');
  alex.submit(domain.requestPause, 'new');
  alex.submit(domain.requestResume, 'new');
  alex.submit(domain.requestDelete, 'bins');
  alex.engine.updateSettings({ digestTime: '07:15' });
  const expectedChore = alex.getChore('new');
  await waitForSync();

  await alex.restart();
  assert.deepEqual(alex.getChore('new'), expectedChore);
  alex.setOnline(true);
  await waitForSync();

  assert.deepEqual(sam.getView().chores, { new: expectedChore, bins: null });
  assert.deepEqual(
    listCompletions().map(({ kind }) => kind),
    ['done', 'skipped'],
  );
  assert.equal(server.getDocument(domain.getUserPath(ALEX)).digestTime, '07:15');
});

test('an offline rename is shown throughout, though the old snapshot arrives first', async () => {
  const { alex, sam, waitForSync } = await startCouple();
  alex.setOnline(false);
  alex.submit(createEditRequest({ title: 'Recycling' }));
  await waitForSync();
  alex.views = [];
  alex.getLatencyMs = () => 2000;
  await alex.restart();
  alex.setOnline(true);
  await waitForSync();

  const shownTitles = new Set(alex.views.map(({ chores }) => chores.bins.title));
  assert.deepEqual([...shownTitles, sam.getChore().title], ['Recycling', 'Recycling']);
});

test('a completion made on time stays on time when it syncs the next morning', async () => {
  const { alex, clock, waitForSync, listCompletions } = await startCouple([{ dueTime: '19:00' }]);
  await clock.advance(8 * HOUR_MS);
  const tapTime = clock.now().getTime();
  alex.setOnline(false);
  alex.submit(domain.requestComplete);
  await clock.advance(14 * HOUR_MS);
  alex.setOnline(true);
  await waitForSync();

  const summaries = listCompletions().map(({ onTime, completedAt }) => [onTime, completedAt]);
  assert.deepEqual(summaries, [[true, tapTime]]);
});

test('an offline edit keeps the date that the partner advanced', async () => {
  const { alex, sam, waitForSync } = await startCouple();
  alex.setOnline(false);
  alex.submit(createEditRequest({ notes: 'Glass' }));
  sam.submit(domain.requestComplete);
  await waitForSync();
  alex.setOnline(true);
  await waitForSync();

  assert.deepEqual([sam.getChore().notes, sam.getChore().nextDue], ['Glass', '2027-01-12']);
});

test('a write that the SDK has queued is not sent again', async () => {
  const { alex, waitForSync } = await startCouple();
  alex.setOnline(false);
  alex.submit(requestNewChore);
  await waitForSync();
  alex.engine.reconnectIfOffline();
  alex.setOnline(true);
  await waitForSync();

  assert.equal(alex.queuedWriteCount, 1);
});

describe('a create that is replayed after its reply was lost', () => {
  async function replayCreateAfter(partnerRequests) {
    const { alex, sam, clock, waitForSync } = await startCouple();
    alex.lostReplyCount = 1;
    alex.submit(requestNewChore);
    await clock.advance(200);
    alex.kill();
    partnerRequests.forEach((createRequest) => sam.submit(createRequest, 'new'));
    await waitForSync();
    await alex.start();
    await waitForSync();
    return sam.getChore('new');
  }

  test("keeps the partner's edit", async () => {
    const chore = await replayCreateAfter([createEditRequest({ notes: 'Glass' })]);
    assert.equal(chore.notes, 'Glass');
  });

  test('does not restore a chore that was completed and deleted', async () => {
    assert.equal(await replayCreateAfter([domain.requestComplete, domain.requestDelete]), null);
  });
});

test('a sent completion survives a kill before the listener reports it', async () => {
  const { alex, clock } = await startCouple();
  alex.getListenerLatencyMs = () => 10_000;
  alex.submit(domain.requestComplete);
  await clock.advance(1000);
  alex.setOnline(false);
  await alex.restart();

  assert.deepEqual([alex.getChore().nextDue, alex.getView().pendingChanges], ['2027-01-12', []]);
});

test("leaving drops the household's snapshot and pending changes", async () => {
  const { alex, server, waitForSync } = await startCouple();
  server.rejectedPaths.add(domain.getChorePath(HOUSEHOLD_ID, 'bins'));
  alex.submit(domain.requestComplete);
  await server.gateway.updateDocument(domain.getUserPath(ALEX), { householdId: null });
  await waitForSync();

  assert.doesNotMatch(JSON.stringify([...alex.storedEntries]), /bins|Maple Street/);
  assert.equal(alex.listNotices('householdChangesDropped').length, 1);
});
