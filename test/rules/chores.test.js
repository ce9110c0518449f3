import { describe, test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  getChorePath,
  getChoresPath,
  MAX_INTERVAL,
  MAX_MONTH_DAY,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '@twomugs/domain';

import { encodeDocument } from '../../backend/src/shared/database.js';
import { ALEX, buildChore, buildHousehold, HOUSEHOLD_ID, SAM } from '../support/fixtures.js';
import {
  CHORE_PATH,
  createRulesHarness,
  HOUSEHOLD_PATH,
  MEMBERS,
  STORED_CHORE,
} from './rulesHarness.js';

const { connectAs, seedDocuments, testAccess } = await createRulesHarness('chores');
const NEW_CHORE_PATH = getChorePath(HOUSEHOLD_ID, 'new');
const NEW_CHORE = encodeDocument(buildChore({ id: 'new' }));
const OPTIONAL_FIELDS = ['id', 'lastCompletionId', 'lastOccurrence', 'revision'];

const createChore = (overrides) =>
  connectAs(ALEX)
    .doc(NEW_CHORE_PATH)
    .set({ ...NEW_CHORE, ...overrides });
const updateChore = (updates) => connectAs(ALEX).doc(CHORE_PATH).update(updates);
const formatFields = (fields) => JSON.stringify(fields).slice(0, 60);

describe('access', () => {
  testAccess('get a chore', MEMBERS, (database) => database.doc(CHORE_PATH).get());
  testAccess('list chores', MEMBERS, (database) =>
    database.collection(getChoresPath(HOUSEHOLD_ID)).get(),
  );
  testAccess('query all households', [], (database) => database.collectionGroup('chores').get());
  testAccess('create a chore', MEMBERS, (database, userId) =>
    database.doc(NEW_CHORE_PATH).set({ ...NEW_CHORE, createdBy: userId, updatedBy: userId }),
  );
  testAccess('update a chore', MEMBERS, (database, userId) =>
    database.doc(CHORE_PATH).update({ title: 'Recycling', updatedBy: userId }),
  );
  testAccess('delete a chore', MEMBERS, (database) => database.doc(CHORE_PATH).delete());
});

describe('fields', () => {
  for (const fields of [
    { title: 'x'.repeat(MAX_TITLE_LENGTH) },
    { title: 'é'.repeat(MAX_TITLE_LENGTH) },
    { title: '🧹'.repeat(MAX_TITLE_LENGTH / 2) },
    { notes: 'x'.repeat(MAX_NOTES_LENGTH) },
    { assignee: SAM },
    { interval: MAX_INTERVAL },
    { repeat: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    { repeat: 'monthly', monthDay: MAX_MONTH_DAY },
    { startDate: '2028-02-29' },
    { startDate: `${MIN_YEAR}-01-01`, nextDue: `${MAX_YEAR}-12-31` },
    { startDate: '2027-08-09' },
    { dueTime: '23:59', reminder: 'd1' },
    { status: 'paused' },
  ]) {
    test(`create accepts ${formatFields(fields)}`, () => assertSucceeds(createChore(fields)));
    test(`update accepts ${formatFields(fields)}`, () => assertSucceeds(updateChore(fields)));
  }

  for (const fields of [
    { title: '' },
    { title: '  ' },
    { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) },
    { title: 7 },
    { notes: 'x'.repeat(MAX_NOTES_LENGTH + 1) },
    { notes: null },
    { assignee: 'former' },
    { assignee: null },
    { repeat: 'yearly' },
    { interval: 0 },
    { interval: MAX_INTERVAL + 1 },
    { interval: 1.5 },
    { interval: '1' },
    { repeat: 'weekly', weekdays: [] },
    { weekdays: [7] },
    { weekdays: [1, 1] },
    { weekdays: ['1'] },
    { weekdays: 1 },
    { repeat: 'monthly', monthDay: null },
    { monthDay: 0 },
    { monthDay: MAX_MONTH_DAY + 1 },
    { startDate: '2027-02-29' },
    { startDate: `${MIN_YEAR - 1}-12-31` },
    { startDate: new Date(0) },
    { nextDue: '2027-13-01' },
    { nextDue: '11/01/2027' },
    { dueTime: '24:00' },
    { dueTime: 1900 },
    { reminder: 'h2' },
    { status: 'archived' },
    { updatedAt: '2027-01-11' },
    { lastOccurrence: 'yesterday' },
    { revision: 'two' },
    { id: 'forged' },
    { householdId: 'other' },
    { createdBy: SAM },
    { updatedBy: SAM },
    { lastCompletionId: 'forged' },
    { isPremium: true },
  ]) {
    test(`create rejects ${formatFields(fields)}`, () => assertFails(createChore(fields)));
    test(`update rejects ${formatFields(fields)}`, () => assertFails(updateChore(fields)));
  }

  for (const field of Object.keys(NEW_CHORE)) {
    const isOptional = OPTIONAL_FIELDS.includes(field);
    test(`${field} is ${isOptional ? 'optional' : 'required'}`, () => {
      const { [field]: omittedValue, ...chore } = NEW_CHORE;
      const write = connectAs(ALEX).doc(NEW_CHORE_PATH).set(chore);
      return isOptional ? assertSucceeds(write) : assertFails(write);
    });
  }

  test('an update may not lower the revision', () => assertFails(updateChore({ revision: 0 })));

  test("a deleted account's chore can still be edited", async () => {
    await seedDocuments({ [CHORE_PATH]: { ...STORED_CHORE, createdBy: null, updatedBy: null } });
    await assertSucceeds(updateChore({ title: 'Recycling', updatedBy: ALEX }));
  });
});

describe('over the chore limit', () => {
  const seedFlaggedHousehold = (status) =>
    seedDocuments({
      [HOUSEHOLD_PATH]: buildHousehold({ isOverChoreLimit: true }),
      [CHORE_PATH]: { ...STORED_CHORE, status },
    });

  test('a create is rejected', async () => {
    await seedFlaggedHousehold('active');
    await assertFails(createChore());
  });

  test('a resume is rejected', async () => {
    await seedFlaggedHousehold('paused');
    await assertFails(updateChore({ status: 'active' }));
  });

  test('an edit of an active chore is accepted', async () => {
    await seedFlaggedHousehold('active');
    await assertSucceeds(updateChore({ title: 'Recycling' }));
  });
});
