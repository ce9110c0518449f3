import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getUserPath } from '@twomugs/domain';

import {
  ALEX,
  buildHousehold,
  buildUser,
  createRange,
  MONDAY_MORNING,
  SAM,
} from '../support/fixtures.js';
import {
  assertRejectsWithReason,
  KIM,
  startBackend,
  startPairedBackend,
  startSoloBackend,
} from './backendHarness.js';

const HOUR_MS = 3_600_000;

describe('createHousehold', () => {
  test('stores a one-member household with a 48 h code, and the user', async (context) => {
    const { householdId, inviteCode, readHousehold, readPath } = await startSoloBackend(context);
    const createdAt = MONDAY_MORNING.getTime();
    const expectedHousehold = buildHousehold({
      id: householdId,
      memberIds: [ALEX],
      memberNames: { [ALEX]: 'Alex' },
      inviteCode,
      inviteExpiresAt: createdAt + 48 * HOUR_MS,
      createdAt,
    });

    assert.match(inviteCode, /^[^01OIL]{6}$/);
    assert.deepEqual(await readHousehold(), expectedHousehold);
    assert.deepEqual(await readPath(getUserPath(ALEX)), buildUser({ householdId, createdAt }));
  });

  test('returns one household to two simultaneous calls', async (context) => {
    const backend = await startBackend(context);
    const [first, second] = await Promise.all([ALEX, ALEX].map(backend.createHouseholdAs));
    assert.deepEqual(first, second);
  });
});

describe('joinHousehold', () => {
  test('accepts a code in any case, with spaces and hyphens, and ends it', async (context) => {
    const backend = await startSoloBackend(context);
    await backend.joinAs(SAM, ` ${[...backend.inviteCode.toLowerCase()].join('-')} `);

    const { memberIds, memberNames, inviteCode } = await backend.readHousehold();
    assert.deepEqual([memberIds, memberNames[SAM], inviteCode], [[ALEX, SAM], 'Sam', null]);
  });

  test('succeeds when repeated', async (context) => {
    const { joinAs, inviteCode, householdId } = await startPairedBackend(context);
    assert.deepEqual(await joinAs(SAM, inviteCode), { householdId });
  });

  for (const code of ['000000', 'a/b/cd', '🧹🧹🧹']) {
    test(`answers "Code not found" for ${code}`, async (context) => {
      const backend = await startSoloBackend(context);
      await assertRejectsWithReason(
        backend.joinAs(SAM, code),
        'code-not-found',
        /^Code not found$/,
      );
    });
  }

  for (const [description, invalidateCode] of [
    ['49 h old', (backend) => backend.advanceTime(49 * HOUR_MS)],
    ['replaced', (backend) => backend.callAs(ALEX, 'regenerateInvite')],
    [
      'used',
      async (backend) => {
        await backend.joinAs(KIM, backend.inviteCode);
        await backend.callAs(KIM, 'leaveHousehold');
      },
    ],
  ]) {
    test(`answers "Code expired" for a code that is ${description}`, async (context) => {
      const backend = await startSoloBackend(context);
      await invalidateCode(backend);
      await assertRejectsWithReason(
        backend.joinAs(SAM, backend.inviteCode),
        'code-expired',
        /^Code expired$/,
      );
    });
  }

  test('rejects a third member who has a new code', async (context) => {
    const backend = await startPairedBackend(context);
    const { inviteCode } = await backend.callAs(SAM, 'regenerateInvite');
    await assertRejectsWithReason(
      backend.joinAs(KIM, inviteCode),
      'household-full',
      /^Household already has two members$/,
    );
  });

  test('admits one of two simultaneous callers', async (context) => {
    const backend = await startSoloBackend(context);
    const joins = [SAM, KIM].map((userId) => backend.joinAs(userId, backend.inviteCode));
    const statuses = (await Promise.allSettled(joins)).map(({ status }) => status);

    assert.deepEqual(statuses.sort(), ['fulfilled', 'rejected']);
    assert.equal((await backend.readHousehold()).memberIds.length, 2);
  });

  test("rejects a solo user's own code", async (context) => {
    const backend = await startSoloBackend(context);
    await assertRejectsWithReason(backend.joinAs(ALEX, backend.inviteCode), 'own-code');
  });

  test('rejects a paired user', async (context) => {
    const backend = await startPairedBackend(context);
    const { inviteCode } = await backend.createHouseholdAs(KIM);
    await assertRejectsWithReason(backend.joinAs(SAM, inviteCode), 'already-paired');
  });

  test('blocks a user for an hour after ten wrong codes', async (context) => {
    const { joinAs, advanceTime, inviteCode, householdId } = await startSoloBackend(context);
    for (const index of createRange(10)) {
      await assertRejectsWithReason(joinAs(SAM, `00000${index}`), 'code-not-found');
    }
    await assertRejectsWithReason(joinAs(SAM, inviteCode), 'too-many-attempts');

    advanceTime(HOUR_MS);
    assert.deepEqual(await joinAs(SAM, inviteCode), { householdId });
  });
});
