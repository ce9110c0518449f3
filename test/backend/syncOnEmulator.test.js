import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { decodeSnapshot, getHouseholdPath, requestCreate } from '@twomugs/domain';

import { createFirestoreGateway } from '../../mobile-app/features/sync/services/firestoreGateway.js';
import { connectClientFirestore } from '../support/clientFirestore.js';
import { connectToProject } from '../support/emulatorProject.js';
import {
  ALEX,
  buildFields,
  createRange,
  HOUSEHOLD_ID,
  MONDAY_MORNING,
  SAM,
} from '../support/fixtures.js';
import { buildHouseholdDocuments, writeDocumentsByPath } from '../support/householdDocuments.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertHistoryInvariants } from '../sync/historyInvariants.js';
import { buildInitialChores, runHistory } from '../sync/runHistory.js';
import { createSimulatedPhone } from '../sync/simulatedPhone.js';

const HISTORY_COUNT = 8;
const SPEED_FACTOR = 4;

function createAcceleratedClock() {
  const startTime = performance.now();
  return {
    now: () => new Date(MONDAY_MORNING.getTime() + (performance.now() - startTime) * SPEED_FACTOR),
    advance: (durationMs) => sleep(durationMs / SPEED_FACTOR),
    schedule(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs / SPEED_FACTOR);
      return () => clearTimeout(timeoutId);
    },
  };
}

async function startPhones(testContext) {
  const { firestore, projectId, close } = connectToProject();
  testContext.after(close);
  await writeDocumentsByPath(
    firestore,
    buildHouseholdDocuments({ chores: buildInitialChores(HOUSEHOLD_ID) }),
  );

  const clock = createAcceleratedClock();
  const phones = [ALEX, SAM].map((userId) => {
    const client = connectClientFirestore(projectId, userId);
    const phone = createSimulatedPhone({
      userId,
      clock,
      gateway: createFirestoreGateway(client.firestore),
    });
    testContext.after(phone.kill);
    testContext.after(client.close);
    return phone;
  });
  await Promise.all(phones.map((phone) => phone.start()));
  await waitUntil(() =>
    assert.ok(phones.every(({ getView }) => getView().household && getView().hasLoadedChores)),
  );

  const readAll = async (name) =>
    (await firestore.collectionGroup(name).get()).docs.map(decodeSnapshot);
  const updateHousehold = (updates) =>
    firestore.doc(getHouseholdPath(HOUSEHOLD_ID)).update(updates);
  return { clock, phones, readAll, updateHousehold };
}

function submitCreate(phone, fields) {
  phone.submit(() => requestCreate({ id: 'new', householdId: HOUSEHOLD_ID }, buildFields(fields)));
}

for (const seed of createRange(HISTORY_COUNT)) {
  test(`history ${seed} keeps every invariant under the real rules`, async (context) => {
    const { clock, phones, readAll } = await startPhones(context);
    const actions = await runHistory({ seed, phones, clock });

    await waitUntil(async () => {
      // Two lost races in a row look like a rejection, and the user would press Retry.
      for (const { getView, engine } of phones) {
        getView()
          .pendingChanges.filter(({ isRejected }) => isRejected)
          .forEach(({ id }) => engine.retryChange(id));
      }
      const [chores, completions] = await Promise.all(['chores', 'completions'].map(readAll));
      assertHistoryInvariants({ phones, actions, chores, completions });
    });
  });
}

test('a create that the rules deny stays in the outbox as rejected', async (context) => {
  const { phones, updateHousehold } = await startPhones(context);
  await updateHousehold({ isOverChoreLimit: true });
  submitCreate(phones[0]);

  await waitUntil(() => assert.equal(phones[0].getView().pendingChanges[0].isRejected, true));
});

test('a chore for a partner who has left meanwhile is stored as "either"', async (context) => {
  const { phones, readAll, updateHousehold } = await startPhones(context);
  phones[0].setOnline(false);
  submitCreate(phones[0], { assignee: SAM });
  await updateHousehold({ memberIds: [ALEX] });
  phones[0].setOnline(true);

  await waitUntil(async () => {
    assert.equal((await readAll('chores')).find(({ id }) => id === 'new').assignee, 'either');
  });
});
