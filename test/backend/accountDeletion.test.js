import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeCompletions } from '../../dev/writeDocuments.js';
import { findInDatabase } from '../support/findInDatabase.js';
import { ALEX, buildCompletion, SAM } from '../support/fixtures.js';
import { assertRejectsWithReason, startPairedBackend } from './backendHarness.js';
import { interruptAtStep, testEachInterruption } from './testEachInterruption.js';

/** Gives Sam a document in every collection that can refer to a user. */
async function startWithUserData(context) {
  const backend = await startPairedBackend(context);
  const { firestore, householdId } = backend;
  await backend.writeChore({ assignee: SAM, createdBy: SAM, updatedBy: SAM });
  await writeCompletions(firestore, [
    buildCompletion({ id: 'deleted', householdId, completedBy: SAM }),
    buildCompletion({ id: 'kept', householdId, completedBy: ALEX }),
  ]);
  await assertRejectsWithReason(backend.joinAs(SAM, '000000'), 'code-not-found');
  await backend.writeUser(SAM, { digestTime: '11:00' });
  assert.deepEqual(await backend.runScheduleAt('2027-01-11 11:00'), [SAM]);
  return backend;
}

async function assertAccountIsDeleted({ firestore, services }) {
  assert.deepEqual(await findInDatabase(firestore, [`"${SAM}"`, `/${SAM}`, '"Sam"']), []);
  await assert.rejects(services.auth.getUser(SAM), { code: 'auth/user-not-found' });
}

test("removes the user's id, name, tokens, scheduling records and login", async (context) => {
  const backend = await startWithUserData(context);
  await backend.callAs(SAM, 'deleteAccount');
  await assertAccountIsDeleted(backend);
});

test('reaches a household that the user left earlier', async (context) => {
  const backend = await startWithUserData(context);
  await backend.callAs(SAM, 'leaveHousehold');
  await backend.createHouseholdAs(SAM);
  await backend.callAs(SAM, 'deleteAccount');
  await assertAccountIsDeleted(backend);
});

test('leaves the partner their chores and completions', async (context) => {
  const backend = await startWithUserData(context);
  await backend.callAs(SAM, 'deleteAccount');

  const completions = await backend.firestore.collectionGroup('completions').get();
  assert.equal((await backend.readChore()).assignee, 'either');
  assert.deepEqual(
    completions.docs.map(({ id }) => id),
    ['kept'],
  );
});

test('an unfinished deletion blocks every callable but its own repeat', async (context) => {
  const backend = await startWithUserData(context);
  interruptAtStep(context, backend.services, 3);
  await assert.rejects(backend.callAs(SAM, 'deleteAccount'), /Simulated interruption/);

  await assertRejectsWithReason(backend.createHouseholdAs(SAM), 'account-deleted');
  await backend.callAs(SAM, 'deleteAccount');
  await assertAccountIsDeleted(backend);
});

testEachInterruption('an interruption at any step ends in a complete deletion', {
  startBackend: startWithUserData,
  runCallable: (backend) => backend.callAs(SAM, 'deleteAccount'),
  assertComplete: assertAccountIsDeleted,
});
