import assert from 'node:assert/strict';

import { createHandlers } from '@twomugs/backend/createHandlers';
import { decodeSnapshot, getChorePath, getHouseholdPath, getUserPath } from '@twomugs/domain';

import { encodeDocument } from '../../backend/src/shared/database.js';
import { connectToProject } from '../support/emulatorProject.js';
import {
  ALEX,
  BERLIN,
  buildChore,
  MONDAY_MORNING,
  parseZonedTime,
  SAM,
} from '../support/fixtures.js';

export const KIM = 'kim';
const DISPLAY_NAMES = { [ALEX]: 'Alex', [SAM]: 'Sam', [KIM]: 'Kim' };

export function assertRejectsWithReason(promise, expectedReason, expectedMessage = /./) {
  return assert.rejects(promise, (error) => {
    assert.equal(error.details?.reason, expectedReason);
    assert.match(error.message, expectedMessage);
    return true;
  });
}

/** The real handlers on a new emulator project, with a test clock and a recording PushSender. */
export async function startBackend(testContext) {
  const project = connectToProject();
  testContext.after(project.close);
  await Promise.all([ALEX, SAM, KIM].map((uid) => project.auth.createUser({ uid })));

  let now = MONDAY_MORNING.getTime();
  const sentMessages = [];
  const logLines = [];
  const services = {
    ...project,
    clock: { now: () => now, sleep: async (durationMs) => backend.advanceTime(durationMs) },
    logger: { warn: (line) => logLines.push(line), error: (line) => logLines.push(line) },
    pushSender: {
      async send(token, message) {
        sentMessages.push({ token, ...message });
        return 'sent';
      },
    },
  };
  const handlers = createHandlers(services);
  const { firestore } = services;

  const backend = {
    services,
    firestore,
    handlers,
    sentMessages,
    logLines,
    householdId: null,

    setTime(text) {
      now = parseZonedTime(text).getTime();
    },
    advanceTime(durationMs) {
      now += durationMs;
    },
    callAs: (userId, name, input) => handlers.callables[name](userId, input),
    readPath: async (path) => decodeSnapshot(await firestore.doc(path).get()),
    readHousehold: () => backend.readPath(getHouseholdPath(backend.householdId)),
    readChore: (choreId = 'bins') => backend.readPath(getChorePath(backend.householdId, choreId)),
    countMatches: async (query) => (await query.count().get()).data().count,

    createHouseholdAs: (userId) =>
      backend.callAs(userId, 'createHousehold', {
        name: 'Maple Street',
        displayName: DISPLAY_NAMES[userId],
        timezone: BERLIN,
      }),
    joinAs: (userId, code) =>
      backend.callAs(userId, 'joinHousehold', { code, displayName: DISPLAY_NAMES[userId] }),

    /** Creates or updates a chore (null deletes it), then runs its trigger. Returns the event. */
    async writeChore(updates, choreId = 'bins') {
      const { householdId } = backend;
      const before = await backend.readChore(choreId);
      const after =
        updates && buildChore({ ...before, id: choreId, householdId, updatedAt: now, ...updates });
      const reference = firestore.doc(getChorePath(householdId, choreId));
      await (after ? reference.set(encodeDocument(after)) : reference.delete());

      const event = { householdId, choreId, before, after, eventTime: now };
      await handlers.handleChoreWrite(event);
      return event;
    },

    /** Updates a user, then runs the trigger. */
    async writeUser(userId, updates) {
      await firestore.doc(getUserPath(userId)).update(updates);
      await handlers.handleUserWrite({ userId, eventTime: now });
    },

    /** Runs the schedule at a Berlin wall-clock time. Returns the tokens that it sent to. */
    async runScheduleAt(text) {
      backend.setTime(text);
      const previousCount = sentMessages.length;
      await handlers.sendDueMessages();
      return sentMessages
        .slice(previousCount)
        .map(({ token }) => token)
        .sort();
    },
  };
  return backend;
}

/** Alex has created a household. */
export async function startSoloBackend(testContext) {
  const backend = await startBackend(testContext);
  return Object.assign(backend, await backend.createHouseholdAs(ALEX));
}

/** Sam has joined Alex, and each has one device whose token is their user id. */
export async function startPairedBackend(testContext) {
  const backend = await startSoloBackend(testContext);
  await backend.joinAs(SAM, backend.inviteCode);
  for (const userId of [ALEX, SAM]) {
    await backend.callAs(userId, 'registerPushToken', { token: userId });
  }
  return backend;
}
