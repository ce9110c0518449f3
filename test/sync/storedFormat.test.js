import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startCouple } from './startCouple.js';
// What release 1.0.0 stored, with one outbox item of each operation. Never regenerate it.
import storedFormat1 from './storedFormat1.json' with { type: 'json' };

async function startFromFormat1() {
  const couple = await startCouple();
  const entries = Object.entries(storedFormat1).map(([key, value]) => [key, JSON.stringify(value)]);
  couple.alex.storedEntries = new Map(entries);
  couple.alex.setOnline(false);
  await couple.alex.restart();
  return couple;
}

test('a snapshot in format 1 opens offline', async () => {
  const { household, user, unreadableCount } = (await startFromFormat1()).alex.getView();
  assert.deepEqual(
    [household.name, user.digestTime, unreadableCount],
    ['Maple Street', '07:15', 0],
  );
});

test('an outbox in format 1 reaches the partner', async () => {
  const { alex, sam, waitForSync } = await startFromFormat1();
  alex.setOnline(true);
  await waitForSync();

  const { notes, nextDue, status } = sam.getChore('plants');
  assert.deepEqual([notes, nextDue, status], ['Rainwater', '2027-01-12', 'paused']);
  assert.equal(sam.getChore('bins'), null);
});
