import {
  decodeSnapshot,
  getChorePath,
  getCompletionPath,
  getHouseholdPath,
  getUserPath,
} from '@twomugs/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { createHandlers } from './createHandlers.js';

// The default 60 s is too short to move or delete years of completions.
const FUNCTION_OPTIONS = { region: 'us-central1', timeoutSeconds: 300, memory: '512MiB' };
// Every trigger handler is idempotent, so a failed event can be redelivered.
const TRIGGER_OPTIONS = { ...FUNCTION_OPTIONS, retry: true };

function defineCallable(handleCall) {
  return onCall(FUNCTION_OPTIONS, (request) => handleCall(request.auth?.uid, request.data));
}

function defineWriteTrigger(document, handleWrite) {
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document }, (event) =>
    handleWrite({
      ...event.params,
      before: decodeSnapshot(event.data.before),
      after: decodeSnapshot(event.data.after),
      eventTime: Date.parse(event.time),
    }),
  );
}

function defineCreateTrigger(document, handleCreate) {
  return onDocumentCreated({ ...TRIGGER_OPTIONS, document }, (event) =>
    handleCreate(decodeSnapshot(event.data), event.data.createTime.toMillis()),
  );
}

function defineSchedule(schedule, handleRun) {
  return onSchedule({ ...FUNCTION_OPTIONS, schedule }, handleRun);
}

/**
 * @param {import('../shared/services.js').BackendServices} services
 * @returns The Cloud Functions, keyed by the names under which they deploy.
 */
export function createBackend(services) {
  const handlers = createHandlers(services);
  const callables = Object.entries(handlers.callables).map(([name, handleCall]) => [
    name,
    defineCallable(handleCall),
  ]);

  return {
    ...Object.fromEntries(callables),
    onUserWrite: defineWriteTrigger(getUserPath('{userId}'), handlers.handleUserWrite),
    onHouseholdWrite: defineWriteTrigger(
      getHouseholdPath('{householdId}'),
      handlers.handleHouseholdWrite,
    ),
    onChoreWrite: defineWriteTrigger(
      getChorePath('{householdId}', '{choreId}'),
      handlers.handleChoreWrite,
    ),
    onCompletionCreate: defineCreateTrigger(
      getCompletionPath('{householdId}', '{completionId}'),
      handlers.handleCompletionCreate,
    ),
    sendDueMessages: defineSchedule('* * * * *', handlers.sendDueMessages),
    resumeInterruptedJobs: defineSchedule('*/5 * * * *', handlers.resumeInterruptedJobs),
  };
}
