// Turns a user's action into a change request. Whatever depends on the time is fixed here, at the
// tap, so that applying the change later gives the result that the user saw.
import { normalizeChoreFields } from './choreFields.js';
import { dueMoment } from './dueState.js';
import { getZonedDate } from './householdTime.js';
import { planCatchUp } from './recurrence.js';

/**
 * @typedef {object} ChangeRequest
 * @property {'create' | 'update' | 'delete' | 'complete' | 'undo'} op
 * @property {object} payload Always has `choreId`, `householdId` and `title`.
 */

/**
 * @typedef {ChangeRequest & { id: string, path: string, createdAt: number }} Change
 *   A request as the outbox holds it.
 */

function createRequest(op, chore, details) {
  const target = { choreId: chore.id, householdId: chore.householdId, title: chore.title };
  // The stored snapshot omits finished chores, so the change carries its own copy.
  const finished = chore.status === 'done' ? { finishedChore: chore } : {};
  return { op, payload: { ...target, ...finished, ...details } };
}

function requestCompletion(chore, details, now, timeZone) {
  const onTime = now <= dueMoment(chore, timeZone);
  return createRequest('complete', chore, { occurrenceDate: chore.nextDue, onTime, ...details });
}

export function requestCreate({ id, householdId }, values) {
  const fields = normalizeChoreFields(values);
  return createRequest('create', { id, householdId, title: fields.title }, { fields });
}

/** @param chore The chore as it was when the editor opened. */
export function requestEdit(chore, values, now, timeZone) {
  return createRequest('update', chore, {
    fields: normalizeChoreFields(values),
    isStartDateEdited: values.startDate !== chore.startDate,
    today: getZonedDate(now, timeZone),
  });
}

export function requestPause(chore) {
  return createRequest('update', chore, { status: 'paused' });
}

export function requestResume(chore, now, timeZone) {
  return createRequest('update', chore, { status: 'active', today: getZonedDate(now, timeZone) });
}

export function requestDelete(chore) {
  return createRequest('delete', chore);
}

export function requestComplete(chore, now, timeZone) {
  return requestCompletion(chore, { kind: 'done' }, now, timeZone);
}

export function requestSkip(chore, now, timeZone) {
  return requestCompletion(chore, { kind: 'skipped' }, now, timeZone);
}

/** Requires a chore for which `planCatchUp` has a plan. */
export function requestCatchUp(chore, now, timeZone) {
  const { throughDate } = planCatchUp(chore, getZonedDate(now, timeZone));
  return requestCompletion(chore, { kind: 'skipped', throughDate }, now, timeZone);
}

export function requestUndo(chore, completion) {
  return createRequest('undo', chore, { completion });
}

/** @returns {'complete' | 'skip' | 'catchUp'} */
export function getCompletionAction({ kind, throughDate }) {
  if (kind === 'done') return 'complete';
  return throughDate ? 'catchUp' : 'skip';
}

/**
 * Names the user action behind a change; several actions share one `op`.
 *
 * @returns {'create' | 'edit' | 'pause' | 'resume' | 'delete' | 'complete' | 'skip' | 'catchUp' | 'undo'}
 */
export function getChangeAction({ op, payload }) {
  if (op === 'complete') return getCompletionAction(payload);
  if (op !== 'update') return op;
  if (payload.fields) return 'edit';
  return payload.status === 'paused' ? 'pause' : 'resume';
}
