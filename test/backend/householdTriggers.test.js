import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { writeChores } from '../../dev/writeDocuments.js';
import {
  buildChore,
  buildCompletion,
  createRange,
  parseZonedTime,
  SAM,
} from '../support/fixtures.js';
import { startPairedBackend, startSoloBackend } from './backendHarness.js';

test('a new display name is copied to the household', async (context) => {
  const backend = await startPairedBackend(context);
  await backend.writeUser(SAM, { displayName: 'Sámi' });
  assert.equal((await backend.readHousehold()).memberNames[SAM], 'Sámi');
});

test('the limit flag is set only while more than 500 chores are active', async (context) => {
  const { firestore, householdId, writeChore, readHousehold } = await startSoloBackend(context);
  const chores = createRange(499).map((index) => buildChore({ id: `${index}`, householdId }));
  await writeChores(firestore, chores);

  await writeChore({}, 'chore-500');
  assert.equal((await readHousehold()).isOverChoreLimit, undefined);
  await writeChore({}, 'chore-501');
  assert.equal((await readHousehold()).isOverChoreLimit, true);
  await writeChore({ status: 'paused' }, 'chore-501');
  assert.equal((await readHousehold()).isOverChoreLimit, false);
});

describe('lastOverdueOn, for a chore due on 11 January and written on 13 January', () => {
  const timelyTap = parseZonedTime('2027-01-11 18:00').getTime();

  for (const [description, updates, expectedDate] of [
    ['is set by a pause', { status: 'paused' }, '2027-01-13'],
    ['is set by a reschedule', { nextDue: '2027-01-20' }, '2027-01-13'],
    ['is set by a delete', null, '2027-01-13'],
    ['is not set by a rename', { title: 'Recycling' }, undefined],
    ['is not set by a completion', { status: 'done', lastCompletionId: 'first' }, undefined],
    [
      'is not set by a timely pause that synced late',
      { status: 'paused', updatedAt: timelyTap },
      undefined,
    ],
  ]) {
    test(description, async (context) => {
      const backend = await startSoloBackend(context);
      await backend.writeChore({});
      backend.setTime('2027-01-13 09:00');
      await backend.writeChore(updates);

      assert.equal((await backend.readHousehold()).lastOverdueOn, expectedDate);
    });
  }
});

test('a late completion sets lastOverdueOn', async (context) => {
  const { handlers, householdId, readHousehold } = await startSoloBackend(context);
  const completion = buildCompletion({ householdId, onTime: false });
  await handlers.handleCompletionCreate(completion, completion.completedAt);

  assert.equal((await readHousehold()).lastOverdueOn, '2027-01-11');
});
