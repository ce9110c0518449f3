import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALEX, BERLIN, SAM } from '../support/fixtures.js';
import {
  assertRejectsWithReason,
  KIM,
  startBackend,
  startPairedBackend,
} from './backendHarness.js';

for (const [description, userId, expectedReason] of [
  ['a signed-out caller', undefined, 'signed-out'],
  ['the token of a deleted login', 'deleted', 'account-deleted'],
]) {
  test(`every callable rejects ${description}`, async (context) => {
    const { handlers, callAs } = await startBackend(context);
    for (const name of Object.keys(handlers.callables)) {
      await assertRejectsWithReason(callAs(userId, name, {}), expectedReason);
    }
  });
}

test('invalid input is rejected with the name of the field', async (context) => {
  const { callAs } = await startBackend(context);
  const validInput = { name: 'Home', displayName: 'Kim', timezone: BERLIN, code: 'AAAAAA' };

  for (const [name, field, value] of [
    ['createHousehold', 'name', 'x'.repeat(41)],
    ['createHousehold', 'name', '   '],
    ['createHousehold', 'displayName', 'x'.repeat(31)],
    ['createHousehold', 'timezone', 'Mars/Olympus'],
    ['createHousehold', 'timezone', undefined],
    ['joinHousehold', 'code', 123456],
    ['joinHousehold', 'displayName', null],
    ['updateHousehold', 'name', ''],
    ['updateHousehold', 'timezone', '+02:00'],
    ['registerPushToken', 'token', 'x'.repeat(5000)],
    ['unregisterPushToken', 'token', {}],
  ]) {
    const call = callAs(KIM, name, { ...validInput, [field]: value });
    await assertRejectsWithReason(call, 'invalid-input', new RegExp(`^${field} must be`));
  }
});

test('a former member can neither invite nor update the household', async (context) => {
  const { callAs } = await startPairedBackend(context);
  await callAs(ALEX, 'leaveHousehold');

  await assertRejectsWithReason(callAs(ALEX, 'regenerateInvite'), 'no-household');
  await assertRejectsWithReason(callAs(ALEX, 'updateHousehold', { name: 'Mine' }), 'no-household');
});

test('updateHousehold changes only the name and the zone', async (context) => {
  const { callAs, readHousehold } = await startPairedBackend(context);
  const household = await readHousehold();
  await callAs(SAM, 'updateHousehold', { name: ' Café  🏡 ', timezone: null, ownerId: SAM });

  assert.deepEqual(await readHousehold(), { ...household, name: 'Café 🏡' });
});
