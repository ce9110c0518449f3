import * as domain from '@twomugs/domain';

import { BERLIN, buildChore, buildFields } from '../support/fixtures.js';
import { createSeededRandom } from '../support/seededRandom.js';
import { createEditRequest } from './startCouple.js';

const STEP_COUNT = 40;
const SCHEDULES = [
  { repeat: 'none' },
  { repeat: 'daily', interval: 1 },
  { repeat: 'daily', interval: 2 },
  { repeat: 'weekly', interval: 1, weekdays: [1, 4] },
];

export function buildInitialChores(householdId) {
  return SCHEDULES.map((schedule, index) =>
    buildChore({ ...schedule, id: `chore-${index}`, householdId, startDate: '2027-01-04' }),
  );
}

/** The requests that the screens offer for a chore. Completing is listed thrice to favor it. */
function listAvailableRequests(phone, chore, { random, now }) {
  const edits = { notes: `Edited at ${now.getTime()}`, ...random.pickItem([{}, ...SCHEDULES]) };
  const requests = [createEditRequest(edits)];
  if (random.pickInteger(4) === 0) requests.push(domain.requestDelete);
  if (chore.status === 'paused') requests.push(domain.requestResume, domain.requestResume);
  if (chore.status === 'active') {
    requests.push(domain.requestPause, ...Array(3).fill(domain.requestComplete));
    if (domain.isRepeating(chore)) requests.push(domain.requestSkip);
  }
  if (domain.planCatchUp(chore, domain.getZonedDate(now, BERLIN)))
    requests.push(domain.requestCatchUp);

  const completion = phone.getView().completions[chore.lastCompletionId];
  if (completion?.completedBy === phone.userId)
    requests.push(() => domain.requestUndo(chore, completion));
  return requests;
}

function pickRequest(phone, { random, now }) {
  const { chores, household } = phone.getView();
  const existingChores = Object.values(chores).filter(Boolean);
  if (existingChores.length === 0 || random.pickInteger(10) === 0) {
    const identity = { id: `chore-${now.getTime()}`, householdId: household.id };
    return domain.requestCreate(identity, buildFields(random.pickItem(SCHEDULES)));
  }
  const chore = random.pickItem(existingChores);
  return random.pickItem(listAvailableRequests(phone, chore, { random, now }))(chore, now, BERLIN);
}

/** A kill in the milliseconds between a tap and its storage write loses that tap. */
function isUnsaved({ phone, id }) {
  const isPending = phone.getView().pendingChanges.some((change) => change.id === id);
  return isPending && ![...phone.storedEntries.keys()].some((key) => key.endsWith(`outbox/${id}`));
}

/** Drives two synced phones through random actions and faults. Returns the actions taken. */
export async function runHistory({ seed, phones, clock }) {
  const random = createSeededRandom(seed);
  for (const phone of phones) {
    phone.getLatencyMs = () => random.pickItem([5, 20, 60, 300]);
    phone.getListenerLatencyMs = () => random.pickItem([0, 20, 200, 3000]);
    phone.getStorageLatencyMs = () => random.pickInteger(20);
    phone.getMergedResultCount = () => random.pickItem([1, 1, 2, 5]);
  }

  const actions = [];
  function submitChange(phone) {
    const now = clock.now();
    const request = pickRequest(phone, { random, now });
    const viewIndex = phone.views.length;
    const [id] = phone.engine.submit([request]);
    actions.push({ ...request, id, phone, viewIndex, createdAt: now.getTime() });
  }
  function restartApp(phone) {
    for (const action of actions) {
      if (action.phone === phone && isUnsaved(action)) action.wasKilledBeforeSave = true;
    }
    return phone.restart();
  }
  const steps = [
    ...Array(9).fill(submitChange),
    restartApp,
    (phone) => phone.setOnline(true),
    (phone) => phone.setOnline(!phone.hasNetwork),
    (phone) => Object.assign(phone, { lostReplyCount: 1 }),
  ];

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.pickItem(steps)(random.pickItem(phones));
    await clock.advance(1 + random.pickInteger(random.pickItem([10, 100, 1500])));
  }
  phones.forEach((phone) => phone.setOnline(true));
  return actions;
}
