import { describe, test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  applyChange,
  getChorePath,
  getCompletionPath,
  getCompletionsPath,
  requestComplete,
} from '@twomugs/domain';

import { encodeDocument } from '../../backend/src/shared/database.js';
import { ALEX, BERLIN, HOUSEHOLD_ID, MONDAY_MORNING, SAM } from '../support/fixtures.js';
import { CHORE_PATH, createRulesHarness, MEMBERS, STORED_CHORE } from './rulesHarness.js';

const { connectAs, seedDocuments, testAccess } = await createRulesHarness('completions');
const COMPLETION_PATH = getCompletionPath(HOUSEHOLD_ID, 'first');

function buildCompletedDocuments(userId) {
  const request = requestComplete(STORED_CHORE, MONDAY_MORNING, BERLIN);
  const change = { ...request, id: 'first', createdAt: MONDAY_MORNING.getTime() };
  const { chore, createdCompletion } = applyChange(STORED_CHORE, change, { userId });
  return { chore: encodeDocument(chore), completion: encodeDocument(createdCompletion) };
}

const { chore: COMPLETED_CHORE, completion: COMPLETION } = buildCompletedDocuments(ALEX);
const RESTORED_CHORE = encodeDocument({ ...STORED_CHORE, revision: 9 });

/** Commits one batch; a null document is a delete. */
function commitWrites(documentsByPath, database = connectAs(ALEX)) {
  const batch = database.batch();
  for (const [path, document] of Object.entries(documentsByPath)) {
    if (document) batch.set(database.doc(path), document);
    else batch.delete(database.doc(path));
  }
  return batch.commit();
}

function commitCompletion(completionOverrides, choreOverrides) {
  return commitWrites({
    [CHORE_PATH]: { ...COMPLETED_CHORE, ...choreOverrides },
    [COMPLETION_PATH]: { ...COMPLETION, ...completionOverrides },
  });
}

function seedCompletion(choreOverrides, completionOverrides) {
  return seedDocuments({
    [CHORE_PATH]: { ...COMPLETED_CHORE, ...choreOverrides },
    [COMPLETION_PATH]: { ...COMPLETION, ...completionOverrides },
  });
}

describe('access', () => {
  testAccess('get a completion', MEMBERS, (database) => database.doc(COMPLETION_PATH).get());
  testAccess('list completions', MEMBERS, (database) =>
    database.collection(getCompletionsPath(HOUSEHOLD_ID)).get(),
  );
  testAccess('complete a chore', MEMBERS, (database, userId) => {
    const { chore, completion } = buildCompletedDocuments(userId);
    return commitWrites({ [CHORE_PATH]: chore, [COMPLETION_PATH]: completion }, database);
  });
  testAccess('update a completion', [], async (database) => {
    await seedCompletion();
    return database.doc(COMPLETION_PATH).update({ onTime: false });
  });
  testAccess("undo the owner's completion", ['owner'], async (database, userId) => {
    await seedCompletion();
    const chore = { ...RESTORED_CHORE, updatedBy: userId };
    return commitWrites({ [CHORE_PATH]: chore, [COMPLETION_PATH]: null }, database);
  });

  test('a former member may not undo their own completion', async () => {
    await seedCompletion({}, { completedBy: 'former' });
    const writes = {
      [CHORE_PATH]: { ...RESTORED_CHORE, updatedBy: 'former' },
      [COMPLETION_PATH]: null,
    };
    await assertFails(commitWrites(writes, connectAs('former')));
  });
});

describe('fields', () => {
  test('a catch-up is accepted', () =>
    assertSucceeds(commitCompletion({ kind: 'skipped', throughDate: '2027-01-11' })));

  for (const fields of [
    { id: 'forged' },
    { choreId: 'missing' },
    { choreId: 7 },
    { choreTitle: 'x'.repeat(61) },
    { householdId: 'other' },
    { occurrenceDate: '2027-01-10' },
    { completedBy: SAM },
    { completedAt: 0 },
    { onTime: 'yes' },
    { kind: 'postponed' },
    { kind: 'done', throughDate: '2027-01-11' },
    { kind: 'skipped', throughDate: '2027-01-10' },
    { kind: 'skipped', throughDate: 'soon' },
    { before: { ...COMPLETION.before, nextDue: '2020-01-01' } },
    { after: { ...COMPLETION.after, extra: true } },
    { points: 100 },
  ]) {
    test(`rejects ${JSON.stringify(fields)}`, () => assertFails(commitCompletion(fields)));
  }

  for (const field of [
    'choreId',
    'householdId',
    'occurrenceDate',
    'completedBy',
    'completedAt',
    'onTime',
    'kind',
  ]) {
    test(`${field} is required`, () => {
      const { [field]: omittedValue, ...completion } = COMPLETION;
      return assertFails(
        commitWrites({ [CHORE_PATH]: COMPLETED_CHORE, [COMPLETION_PATH]: completion }),
      );
    });
  }
});

describe('the link to the chore rejects', () => {
  test('a completion written alone', () =>
    assertFails(commitWrites({ [COMPLETION_PATH]: COMPLETION })));

  test('a lastCompletionId written alone', () =>
    assertFails(commitWrites({ [CHORE_PATH]: COMPLETED_CHORE })));

  test('a completion that the chore does not name', () =>
    assertFails(commitCompletion({}, { lastCompletionId: null })));

  test('a completion that does not advance the chore', () => {
    const after = { status: 'active', nextDue: STORED_CHORE.nextDue };
    return assertFails(commitCompletion({ after }, after));
  });

  test('a completion of a paused chore', async () => {
    await seedDocuments({ [CHORE_PATH]: { ...STORED_CHORE, status: 'paused' } });
    await assertFails(commitCompletion({ before: { ...COMPLETION.before, status: 'paused' } }));
  });

  test('a second completion of one occurrence', async () => {
    await seedCompletion();
    const { before, after, ...completion } = COMPLETION;
    await assertFails(
      commitWrites({
        [CHORE_PATH]: { ...COMPLETED_CHORE, nextDue: '2027-01-13', lastCompletionId: 'second' },
        [getCompletionPath(HOUSEHOLD_ID, 'second')]: { ...completion, id: 'second' },
      }),
    );
  });

  test("a chore that names another chore's completion", async () => {
    const otherPath = getChorePath(HOUSEHOLD_ID, 'other');
    await seedDocuments({ [otherPath]: { ...STORED_CHORE, id: 'other' } });
    await assertFails(
      commitWrites({
        [CHORE_PATH]: COMPLETED_CHORE,
        [otherPath]: { ...COMPLETED_CHORE, id: 'other' },
        [COMPLETION_PATH]: COMPLETION,
      }),
    );
  });

  for (const [description, writes, storedOverrides] of [
    ['a completion deleted alone', { [COMPLETION_PATH]: null }],
    ['a chore restored alone', { [CHORE_PATH]: RESTORED_CHORE }],
    ['a completion deleted with its chore', { [CHORE_PATH]: null, [COMPLETION_PATH]: null }],
    [
      'an undo that restores another date',
      { [CHORE_PATH]: { ...RESTORED_CHORE, nextDue: '2027-01-01' }, [COMPLETION_PATH]: null },
    ],
    [
      'an undo of a completion that is not the latest',
      { [CHORE_PATH]: RESTORED_CHORE, [COMPLETION_PATH]: null },
      { lastCompletionId: 'second' },
    ],
  ]) {
    test(description, async () => {
      await seedCompletion(storedOverrides);
      await assertFails(commitWrites(writes));
    });
  }
});
