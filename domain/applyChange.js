import { getChangeAction } from './changeRequests.js';
import { resolveAssignee } from './choreFields.js';
import { isRepeating, nextOccurrence } from './recurrence.js';
import { scheduleEditedChore, scheduleNewChore, scheduleResumedChore } from './scheduling.js';

/**
 * @typedef {object} ChangeResult
 * @property {'applied' | 'unchanged' | 'conflict'} outcome
 * @property {import('./shapes.js').Chore | null} chore The chore afterwards; null if it is deleted.
 * @property {import('./shapes.js').Completion} [createdCompletion]
 * @property {string} [deletedCompletionId]
 * @property {'deleted' | 'paused' | 'finished' | 'rescheduled' | 'superseded'} [conflictReason]
 */

const INACTIVE_REASONS = { paused: 'paused', done: 'finished' };

const reportUnchanged = (chore) => ({ outcome: 'unchanged', chore });
const reportConflict = (chore, conflictReason) => ({ outcome: 'conflict', chore, conflictReason });

function updateChore(chore, updates, change, { userId }) {
  const revision = (chore.revision ?? 0) + 1;
  return {
    outcome: 'applied',
    chore: { ...chore, ...updates, revision, updatedAt: change.createdAt, updatedBy: userId },
  };
}

function applyCreate(chore, change, context) {
  if (chore) return reportUnchanged(chore);
  const { choreId, householdId, fields } = change.payload;
  const newChore = {
    ...fields,
    id: choreId,
    householdId,
    assignee: resolveAssignee(fields.assignee, context.memberIds),
    createdBy: context.userId,
    lastCompletionId: null,
    lastOccurrence: null,
  };
  return updateChore(newChore, scheduleNewChore(fields), change, context);
}

function applyDelete(chore) {
  return { outcome: chore ? 'applied' : 'unchanged', chore: null };
}

function applyEdit(chore, change, context) {
  const { fields } = change.payload;
  const assignee = resolveAssignee(fields.assignee, context.memberIds);
  const updates = { ...fields, assignee, ...scheduleEditedChore(chore, change.payload) };
  return updateChore(chore, updates, change, context);
}

function applyStatus(chore, change, context) {
  const { status, today } = change.payload;
  if (chore.status === status) return reportUnchanged(chore);
  if (chore.status === 'done') return reportConflict(chore, 'finished');
  const updates = status === 'paused' ? { status } : scheduleResumedChore(chore, today);
  return updateChore(chore, updates, change, context);
}

function applyCompletion(chore, change, context) {
  const { occurrenceDate, throughDate, kind, onTime } = change.payload;
  if (chore.lastCompletionId === change.id) return reportUnchanged(chore);
  if (chore.status !== 'active') return reportConflict(chore, INACTIVE_REASONS[chore.status]);

  // A catch-up still skips the rest of its range after the partner completed the first dates.
  const lastOccurrence = throughDate ?? occurrenceDate;
  const coversNextDue = occurrenceDate <= chore.nextDue && chore.nextDue <= lastOccurrence;
  if (!coversNextDue || (kind === 'skipped' && !isRepeating(chore))) {
    return reportConflict(chore, 'rescheduled');
  }

  const after = isRepeating(chore)
    ? { status: 'active', nextDue: nextOccurrence(chore, lastOccurrence) }
    : { status: 'done', nextDue: chore.nextDue };
  const createdCompletion = {
    id: change.id,
    choreId: chore.id,
    choreTitle: chore.title,
    householdId: chore.householdId,
    occurrenceDate: chore.nextDue,
    ...(throughDate && { throughDate }),
    completedBy: context.userId,
    completedAt: change.createdAt,
    onTime,
    kind,
    before: {
      status: chore.status,
      nextDue: chore.nextDue,
      lastCompletionId: chore.lastCompletionId ?? null,
      lastOccurrence: chore.lastOccurrence ?? null,
    },
    after,
  };
  const updates = { ...after, lastOccurrence, lastCompletionId: change.id };
  return { ...updateChore(chore, updates, change, context), createdCompletion };
}

/** Why a completion can no longer be undone, or null if it can. */
export function findUndoConflict(chore, { id, after }) {
  if (chore.lastCompletionId !== id) return 'superseded';
  if (chore.status === after?.status && chore.nextDue === after.nextDue) return null;
  return chore.status === 'paused' ? 'paused' : 'rescheduled';
}

function applyUndo(chore, change, context) {
  const { completion } = context;
  if (!completion) return reportUnchanged(chore);
  const conflictReason = findUndoConflict(chore, completion);
  if (conflictReason) return reportConflict(chore, conflictReason);

  const result = updateChore(chore, completion.before, change, context);
  return { ...result, deletedCompletionId: completion.id };
}

const EXISTING_CHORE_HANDLERS = {
  edit: applyEdit,
  pause: applyStatus,
  resume: applyStatus,
  complete: applyCompletion,
  skip: applyCompletion,
  catchUp: applyCompletion,
  undo: applyUndo,
};

/**
 * Applies one change to a chore. The screen calls it on the local copy and the transaction on the
 * stored one, so online and offline results agree.
 *
 * @param {import('./shapes.js').Chore | null} chore
 * @param {import('./changeRequests.js').Change} change
 * @param {object} context
 * @param {string} context.userId The author of the change.
 * @param {string[]} context.memberIds
 * @param {import('./shapes.js').Completion | null} [context.completion] The completion that the
 *   change creates or undoes, if it exists.
 * @returns {ChangeResult}
 */
export function applyChange(chore, change, context) {
  if (change.op === 'create') return applyCreate(chore, change, context);
  if (change.op === 'delete') return applyDelete(chore);
  if (change.op === 'complete' && context.completion) return reportUnchanged(chore);
  if (!chore) return reportConflict(null, 'deleted');
  return EXISTING_CHORE_HANDLERS[getChangeAction(change)](chore, change, context);
}
