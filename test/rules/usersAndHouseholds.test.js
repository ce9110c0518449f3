import { describe, test } from 'node:test';

import { assertFails } from '@firebase/rules-unit-testing';
import { getUserPath } from '@twomugs/domain';

import * as collections from '../../backend/src/shared/database.js';
import { ALEX, SAM } from '../support/fixtures.js';
import { createRulesHarness, HOUSEHOLD_PATH, MEMBERS } from './rulesHarness.js';

const { connectAs, seedDocuments, testAccess } = await createRulesHarness('users');
const USER_PATH = getUserPath(ALEX);

describe('users', () => {
  const settings = { displayName: 'x'.repeat(30), digestTime: '23:59', remindersOn: false };

  testAccess('get the user', ['owner'], (database) => database.doc(USER_PATH).get());
  testAccess('change settings', ['owner'], (database) => database.doc(USER_PATH).update(settings));
  testAccess('list users', [], (database) => database.collection('users').get());
  testAccess('create a user', [], (database) => database.doc(getUserPath(SAM)).set(settings));
  testAccess('delete the user', [], (database) => database.doc(USER_PATH).delete());

  for (const updates of [
    { displayName: '' },
    { displayName: '   ' },
    { displayName: 'x'.repeat(31) },
    { displayName: 7 },
    { digestTime: '24:00' },
    { digestTime: '8:00' },
    { digestTime: null },
    { remindersOn: 'yes' },
    { id: SAM },
    { householdId: 'other' },
    { pushTokens: ['token'] },
    { createdAt: new Date(0) },
    { isPremium: true },
    { role: 'admin' },
  ]) {
    test(`a user may not write ${JSON.stringify(updates)}`, () =>
      assertFails(connectAs(ALEX).doc(USER_PATH).update(updates)));
  }
});

describe('households', () => {
  const updateHousehold = (database, updates) => database.doc(HOUSEHOLD_PATH).update(updates);

  testAccess('get the household', MEMBERS, (database) => database.doc(HOUSEHOLD_PATH).get());
  testAccess('list households', [], (database, userId) =>
    database.collection('households').where('memberIds', 'array-contains', userId).get(),
  );
  testAccess('create a household', [], (database, userId) =>
    database.doc('households/new').set({ ownerId: userId, memberIds: [userId] }),
  );
  testAccess('rename it', [], (database) => updateHousehold(database, { name: 'Ours' }));
  testAccess('set ownerId', [], (database, ownerId) => updateHousehold(database, { ownerId }));
  testAccess('set memberIds', [], (database, id) => updateHousehold(database, { memberIds: [id] }));
  testAccess('delete it', [], (database) => database.doc(HOUSEHOLD_PATH).delete());
});

for (const path of [
  collections.INVITES,
  collections.JOIN_FAILURES,
  collections.HOUSEHOLD_JOBS,
  collections.ACCOUNT_DELETIONS,
  collections.SCHEDULED_MESSAGES,
  `${USER_PATH}/${collections.SENT_MESSAGES}`,
  `${HOUSEHOLD_PATH}/unknown`,
]) {
  describe(`server-only ${path}`, () => {
    const documentPath = `${path}/${ALEX}`;

    testAccess('get', [], (database) => database.doc(documentPath).get());
    testAccess('list', [], (database) => database.collection(path).get());
    testAccess('create', [], (database, userId) => database.doc(documentPath).set({ userId }));
    testAccess('delete', [], (database) => database.doc(documentPath).delete());
    testAccess('update', [], async (database, userId) => {
      await seedDocuments({ [documentPath]: { userId } });
      return database.doc(documentPath).update({ times: [] });
    });
  });
}
