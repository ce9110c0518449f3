import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { getChorePath, getHouseholdPath, getUserPath } from '@twomugs/domain';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/addresses.js';
import {
  ALEX,
  buildChore,
  buildHousehold,
  buildUser,
  HOUSEHOLD_ID,
  SAM,
} from '../support/fixtures.js';
import { writeDocumentsByPath } from '../support/householdDocuments.js';

const CALLER_IDS = {
  owner: ALEX,
  partner: SAM,
  stranger: 'stranger',
  'former member': 'former',
  'signed-out caller': null,
};

export const MEMBERS = ['owner', 'partner'];
export const HOUSEHOLD_PATH = getHouseholdPath(HOUSEHOLD_ID);
export const STORED_CHORE = buildChore({ repeat: 'daily' });
export const CHORE_PATH = getChorePath(HOUSEHOLD_ID, STORED_CHORE.id);

/** Loads the real rules into a project of its own, and resets one household before each test. */
export async function createRulesHarness(name) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${name}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8'),
    },
  });

  function connectAs(userId) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled((context) =>
      writeDocumentsByPath(context.firestore(), documentsByPath),
    );
  }

  /** Defines one test per kind of caller; only `allowedRoles` may succeed. */
  function testAccess(description, allowedRoles, runOperation) {
    for (const [role, userId] of Object.entries(CALLER_IDS)) {
      const isAllowed = allowedRoles.includes(role);
      test(`${role} ${isAllowed ? 'may' : 'may not'} ${description}`, () => {
        const operation = runOperation(connectAs(userId), userId ?? ALEX);
        return isAllowed ? assertSucceeds(operation) : assertFails(operation);
      });
    }
  }

  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({
      [HOUSEHOLD_PATH]: buildHousehold(),
      [CHORE_PATH]: STORED_CHORE,
      [getUserPath(ALEX)]: buildUser(),
      // Access must follow `memberIds`, even if a user document still names the household.
      [getUserPath('former')]: buildUser({ id: 'former' }),
      [getHouseholdPath('other')]: buildHousehold({ id: 'other', memberIds: ['stranger'] }),
    });
  });
  after(() => environment.cleanup());

  return { connectAs, seedDocuments, testAccess };
}
