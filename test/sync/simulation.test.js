import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getChoresPath, getCompletionsPath } from '@twomugs/domain';

import { ALEX, createRange, HOUSEHOLD_ID, MONDAY_MORNING, SAM } from '../support/fixtures.js';
import { buildHouseholdDocuments } from '../support/householdDocuments.js';
import { createMemoryServer } from '../support/memoryServer.js';
import { assertHistoryInvariants } from './historyInvariants.js';
import { buildInitialChores, runHistory } from './runHistory.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { createVirtualClock } from './virtualClock.js';

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 300);

async function checkHistory(seed, serverOptions) {
  const clock = createVirtualClock(MONDAY_MORNING);
  const documents = buildHouseholdDocuments({ chores: buildInitialChores(HOUSEHOLD_ID) });
  const { gateway, runQuery } = createMemoryServer(documents, serverOptions);
  const phones = [ALEX, SAM].map((userId) => createSimulatedPhone({ userId, gateway, clock }));
  await Promise.all(phones.map((phone) => phone.start()));
  await clock.advance(1000);

  const actions = await runHistory({ seed, phones, clock });
  await clock.advance(10 * 60_000);

  const chores = runQuery({ path: getChoresPath(HOUSEHOLD_ID) });
  const completions = runQuery({ path: getCompletionsPath(HOUSEHOLD_ID) });
  assertHistoryInvariants({ phones, actions, chores, completions });
}

async function listFailures(historyCount, serverOptions) {
  const failures = [];
  for (const seed of createRange(historyCount)) {
    await checkHistory(seed, serverOptions).catch((error) =>
      failures.push(`Seed ${seed}: ${error.message}`),
    );
  }
  return failures;
}

test(`${HISTORY_COUNT} seeded histories keep every invariant`, async () => {
  assert.deepEqual(await listFailures(HISTORY_COUNT), []);
});

test('the simulation finds duplicates when transactions do not detect conflicts', async () => {
  const failures = await listFailures(100, { detectsConflicts: false });
  assert.match(failures.join('\n'), /has two completions/);
});
