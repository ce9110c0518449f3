import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getChoresPath, getCompletionPath, getUserPath } from '@twomugs/domain';

import { writeChores, writeCompletions } from '../../dev/writeDocuments.js';
import { findInDatabase } from '../support/findInDatabase.js';
import { ALEX, buildChore, buildCompletion, createRange, SAM } from '../support/fixtures.js';
import { assertRejectsWithReason, startPairedBackend, startSoloBackend } from './backendHarness.js';
import { testEachInterruption } from './testEachInterruption.js';

describe('leaveHousehold', () => {
  test('makes chores of every status "either" and keeps the status', async (context) => {
    const backend = await startPairedBackend(context);
    const statuses = ['active', 'paused', 'done'];
    for (const status of statuses) await backend.writeChore({ assignee: SAM, status }, status);

    await backend.callAs(SAM, 'leaveHousehold');

    for (const status of statuses) {
      const chore = await backend.readChore(status);
      assert.deepEqual([chore.assignee, chore.status], ['either', status]);
    }
  });

  test('passes ownership on and ends the current code', async (context) => {
    const backend = await startPairedBackend(context);
    await backend.callAs(ALEX, 'regenerateInvite');
    await backend.callAs(ALEX, 'leaveHousehold');

    const { ownerId, memberIds, memberNames, inviteCode } = await backend.readHousehold();
    assert.deepEqual(
      [ownerId, memberIds, memberNames, inviteCode],
      [SAM, [SAM], { [SAM]: 'Sam' }, null],
    );
  });

  test("keeps the former member's completions", async (context) => {
    const { firestore, householdId, callAs, readPath } = await startPairedBackend(context);
    const completion = buildCompletion({ householdId, completedBy: SAM });
    await writeCompletions(firestore, [completion]);
    await callAs(SAM, 'leaveHousehold');

    assert.deepEqual(await readPath(getCompletionPath(householdId, completion.id)), completion);
  });

  test('is safe to repeat', async (context) => {
    const backend = await startPairedBackend(context);
    await backend.callAs(SAM, 'leaveHousehold');
    await backend.callAs(SAM, 'leaveHousehold');

    assert.deepEqual((await backend.readHousehold()).memberIds, [ALEX]);
  });

  test('by both partners at once leaves nothing of the household', async (context) => {
    const backend = await startPairedBackend(context);
    await backend.writeChore({ assignee: SAM, dueTime: '19:00', reminder: 'at' });

    await Promise.all([ALEX, SAM].map((userId) => backend.callAs(userId, 'leaveHousehold')));

    assert.deepEqual(await findInDatabase(backend.firestore, [backend.householdId]), []);
  });
});

describe('joining from a solo household', () => {
  async function startTwoSoloUsers(context) {
    const backend = await startSoloBackend(context);
    const { householdId } = await backend.createHouseholdAs(SAM);
    await writeChores(backend.firestore, [
      buildChore({ id: 'first', householdId }),
      buildChore({ id: 'second', householdId }),
      buildChore({ id: 'finished', householdId, status: 'done' }),
    ]);
    await writeCompletions(backend.firestore, [
      buildCompletion({ id: 'own', householdId, completedBy: SAM }),
      buildCompletion({ id: 'former', householdId, completedBy: 'former' }),
    ]);
    return Object.assign(backend, { oldHouseholdId: householdId });
  }

  async function listMovedStatuses(backend) {
    const chores = await Promise.all(['first', 'second', 'finished'].map(backend.readChore));
    return chores.map((chore) => chore?.status);
  }

  async function assertMoveIsComplete(backend) {
    const completions = await backend.firestore.collectionGroup('completions').get();
    const completionPaths = completions.docs.map(({ ref }) => ref.path);

    assert.deepEqual(await listMovedStatuses(backend), ['active', 'active', 'done']);
    assert.deepEqual(completionPaths, [getCompletionPath(backend.householdId, 'own')]);
    assert.deepEqual(await findInDatabase(backend.firestore, [backend.oldHouseholdId]), []);
  }

  test('moves the chores and own completions under the same ids', async (context) => {
    const backend = await startTwoSoloUsers(context);
    await backend.joinAs(SAM, backend.inviteCode);
    await assertMoveIsComplete(backend);
  });

  test('pauses the active chores past the limit', async (context) => {
    const backend = await startTwoSoloUsers(context);
    const { householdId } = backend;
    const chores = createRange(499).map((index) => buildChore({ id: `${index}`, householdId }));
    await writeChores(backend.firestore, chores);

    await backend.joinAs(SAM, backend.inviteCode);

    assert.deepEqual(await listMovedStatuses(backend), ['active', 'paused', 'done']);
  });

  test('with a wrong code changes nothing', async (context) => {
    const backend = await startTwoSoloUsers(context);
    await assertRejectsWithReason(backend.joinAs(SAM, '000000'), 'code-not-found');

    const oldChores = backend.firestore.collection(getChoresPath(backend.oldHouseholdId));
    assert.equal((await backend.readPath(getUserPath(SAM))).householdId, backend.oldHouseholdId);
    assert.equal(await backend.countMatches(oldChores), 3);
  });

  testEachInterruption('resumes after an interruption at any step', {
    startBackend: startTwoSoloUsers,
    // Step 0 is the transaction that records the move; if that fails, nothing has changed.
    firstStepIndex: 1,
    runCallable: (backend) => backend.joinAs(SAM, backend.inviteCode),
    assertComplete: assertMoveIsComplete,
  });
});
