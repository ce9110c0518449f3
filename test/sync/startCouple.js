import { getChorePath, getCompletionsPath, requestEdit } from '@twomugs/domain';

import { ALEX, buildChore, HOUSEHOLD_ID, MONDAY_MORNING, SAM } from '../support/fixtures.js';
import { buildHouseholdDocuments } from '../support/householdDocuments.js';
import { createMemoryServer } from '../support/memoryServer.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { createVirtualClock } from './virtualClock.js';

export const BINS_PATH = getChorePath(HOUSEHOLD_ID, 'bins');

export const createEditRequest = (updates) => (chore, now, timeZone) =>
  requestEdit(chore, { ...chore, ...updates }, now, timeZone);

/** Two synced phones on an in-memory server. By default the household has one daily chore. */
export async function startCouple(choreOverrides = [{ repeat: 'daily' }]) {
  const clock = createVirtualClock(MONDAY_MORNING);
  const server = createMemoryServer(
    buildHouseholdDocuments({ chores: choreOverrides.map(buildChore) }),
  );
  const [alex, sam] = [ALEX, SAM].map((userId) =>
    createSimulatedPhone({ userId, gateway: server.gateway, clock }),
  );
  const waitForSync = () => clock.advance(60_000);

  await Promise.all([alex.start(), sam.start()]);
  await waitForSync();
  const listCompletions = () => server.runQuery({ path: getCompletionsPath(HOUSEHOLD_ID) });
  return { clock, server, alex, sam, waitForSync, listCompletions };
}
