import { createHandlers } from '@twomugs/backend/createHandlers';
import { decodeSnapshot, getHouseholdPath } from '@twomugs/domain';

import { runWithoutTriggers } from '../launcher/emulators.js';
import { writeChores, writeCompletions } from '../writeDocuments.js';
import { buildDemoHistory, HISTORY_DAYS } from './buildDemoHistory.js';
import { DEMO_CHORES } from './demoChores.js';
import { TEST_LOGINS } from './testLogins.js';

async function createDemoCouple(services, now) {
  const { callables } = createHandlers(services);
  const [owner, partner] = TEST_LOGINS;
  await Promise.all(TEST_LOGINS.map((login) => services.auth.createUser(login)));

  const { householdId, inviteCode: code } = await callables.createHousehold(owner.uid, {
    name: 'Maple Street',
    displayName: owner.displayName,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await callables.joinHousehold(partner.uid, { code, displayName: partner.displayName });

  const reference = services.firestore.doc(getHouseholdPath(householdId));
  await reference.update({ createdAt: new Date(now - HISTORY_DAYS * 86_400_000) });
  return decodeSnapshot(await reference.get());
}

export async function seedDemoHousehold(services) {
  const now = services.clock.now();
  const household = await createDemoCouple(services, now);
  const histories = DEMO_CHORES.map((chore) => buildDemoHistory(chore, { household, now }));
  const completions = histories.flatMap((history) => history.completions);
  const chores = histories.map((history) => history.chore);

  // Each completion would otherwise notify the partner.
  await runWithoutTriggers(() => writeCompletions(services.firestore, completions));
  await writeChores(services.firestore, chores);
}
