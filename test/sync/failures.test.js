import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getChoresPath, requestComplete } from '@twomugs/domain';

import { getOutboxKeyPrefix } from '../../mobile-app/features/sync/engine/storageKeys.js';
import { ALEX, HOUSEHOLD_ID } from '../support/fixtures.js';
import { BINS_PATH, createEditRequest, startCouple } from './startCouple.js';

describe('a rejected change', () => {
  async function startWithRejectedEdit() {
    const couple = await startCouple([{ repeat: 'daily' }, { id: 'plants', repeat: 'daily' }]);
    couple.server.rejectedPaths.add(BINS_PATH);
    const changeId = couple.alex.submit(createEditRequest({ title: 'Recycling' }));
    await couple.waitForSync();
    couple.server.rejectedPaths.clear();
    return { ...couple, changeId };
  }

  test('is reported once, and stays without being retried', async () => {
    const { alex, waitForSync } = await startWithRejectedEdit();
    await waitForSync();

    assert.equal(alex.listNotices('changeRejected').length, 1);
    assert.equal(alex.getView().pendingChanges[0].isRejected, true);
  });

  test('blocks only later changes of the same chore', async () => {
    const { alex, waitForSync, listCompletions } = await startWithRejectedEdit();
    alex.submit(requestComplete, 'bins');
    alex.submit(requestComplete, 'plants');
    await waitForSync();

    assert.deepEqual(
      listCompletions().map(({ choreId }) => choreId),
      ['plants'],
    );
  });

  test('is sent by Retry', async () => {
    const { alex, sam, changeId, waitForSync } = await startWithRejectedEdit();
    alex.engine.retryChange(changeId);
    await waitForSync();

    assert.equal(sam.getChore().title, 'Recycling');
  });

  test('is reverted by Discard, which releases the changes behind it', async () => {
    const { alex, sam, changeId, waitForSync } = await startWithRejectedEdit();
    alex.submit(requestComplete);
    alex.engine.discardChange(changeId);
    await waitForSync();

    assert.deepEqual(
      [alex.getChore().title, sam.getChore().nextDue],
      ['Take out bins', '2027-01-12'],
    );
  });
});

test('with storage full, a change is reported and still sent', async () => {
  const { alex, waitForSync, listCompletions } = await startCouple();
  alex.failingStorageOperation = 'set';
  alex.submit(requestComplete);
  await waitForSync();

  assert.deepEqual(alex.notices[0], { type: 'storageFailed' });
  assert.equal(listCompletions().length, 1);
});

test('a sent change that storage cannot remove is not sent again', async () => {
  const { alex, sam, waitForSync } = await startCouple();
  alex.failingStorageOperation = 'remove';
  alex.submit(createEditRequest({ notes: 'Glass' }));
  await waitForSync();

  assert.equal(sam.getChore().revision, 2);
});

test('unreadable outbox items are counted, and the rest are sent', async () => {
  const { alex, waitForSync, listCompletions } = await startCouple();
  alex.setOnline(false);
  alex.submit(requestComplete);
  await waitForSync();
  alex.storedEntries.set(`${getOutboxKeyPrefix(ALEX)}truncated`, '{"version":1,"id":');
  alex.storedEntries.set(`${getOutboxKeyPrefix(ALEX)}newer`, '{"version":2}');
  await alex.restart();
  alex.setOnline(true);
  await waitForSync();

  assert.deepEqual([alex.getView().unreadableCount, listCompletions().length], [2, 1]);
});

test('a failed listener is reported until it is restarted', async () => {
  const { alex, sam, server, waitForSync } = await startCouple();
  server.unreadablePaths.add(getChoresPath(HOUSEHOLD_ID));
  await alex.restart();
  await waitForSync();
  assert.equal(alex.getView().hasListenerError, true);

  server.unreadablePaths.clear();
  alex.engine.retryListeners();
  sam.submit(requestComplete);
  await waitForSync();
  assert.deepEqual(
    [alex.getView().hasListenerError, alex.getChore().nextDue],
    [false, '2027-01-12'],
  );
});
