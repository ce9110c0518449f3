import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeChores, writeCompletions } from '../../dev/writeDocuments.js';
import { findInDatabase } from '../support/findInDatabase.js';
import { ALEX, MONDAY_MORNING, SAM } from '../support/fixtures.js';
import { generateHouseholdData } from '../support/generateHouseholdData.js';
import { startPairedBackend } from '../backend/backendHarness.js';

// The two steps share one household because writing it takes most of the time.
test('a household with 500 chores and 20,000 completions', async (context) => {
  const { firestore, householdId, readHousehold, callAs, countMatches } =
    await startPairedBackend(context);
  const size = { now: MONDAY_MORNING, choreCount: 500, completionCount: 20_000 };
  const { chores, completions } = generateHouseholdData(await readHousehold(), size);
  await writeChores(firestore, chores);
  await writeCompletions(firestore, completions);

  await context.test("loses exactly one partner's data to deleteAccount", async () => {
    await callAs(SAM, 'deleteAccount');

    const allChores = firestore.collectionGroup('chores');
    const expectedCount = completions.filter(({ completedBy }) => completedBy === ALEX).length;
    assert.equal(await countMatches(firestore.collectionGroup('completions')), expectedCount);
    assert.equal(await countMatches(allChores.where('assignee', '!=', SAM)), 500);
    assert.equal(await countMatches(allChores.where('createdBy', '==', SAM)), 0);
  });

  await context.test('is deleted entirely when the last member leaves', async () => {
    await callAs(ALEX, 'leaveHousehold');
    assert.deepEqual(await findInDatabase(firestore, [householdId]), []);
  });
});
