import assert from 'node:assert/strict';

import { getChangeAction } from '@twomugs/domain';

import { indexById } from '../../mobile-app/features/sync/engine/documentMaps.js';

const isLive = (chore) => chore && chore.status !== 'done';
const coversDate = ({ occurrenceDate, throughDate = occurrenceDate }, date) =>
  occurrenceDate <= date && date <= throughDate;

function assertPhonesEqualServer({ phones, chores, completions }) {
  for (const phone of phones) {
    const view = phone.getView();
    const shownCompletions = Object.values(view.completions).filter(Boolean);
    assert.deepEqual(view.pendingChanges, []);
    assert.deepEqual(
      indexById(Object.values(view.chores).filter(isLive)),
      indexById(chores.filter(isLive)),
    );
    assert.deepEqual(indexById(shownCompletions), indexById(completions));
  }
}

function assertNoDuplicateCompletion({ completions }) {
  for (const { choreId, occurrenceDate } of completions) {
    const covering = completions.filter(
      (other) => other.choreId === choreId && coversDate(other, occurrenceDate),
    );
    assert.equal(covering.length, 1, `${choreId} has two completions for ${occurrenceDate}`);
  }
}

const listWrittenDocuments = (phone) =>
  phone.committedWrites.map(({ document }) => document).filter(Boolean);

function hasTakenEffect(action, { phones, completions }) {
  const { phone, payload } = action;
  const ownDocuments = listWrittenDocuments(phone);
  const isTargetChore = ({ id }) => id === payload.choreId;

  switch (getChangeAction(action)) {
    case 'create':
      return ownDocuments.some(isTargetChore);
    case 'edit':
      return ownDocuments.some(({ notes }) => notes === payload.fields.notes);
    case 'delete':
      return phone.committedWrites.some(
        ({ path, document }) => !document && path.endsWith(payload.choreId),
      );
    case 'undo':
      return !completions.some(({ id }) => id === payload.completion.id);
    // The partner may have set the same status first.
    case 'pause':
    case 'resume':
      return phones
        .flatMap(listWrittenDocuments)
        .filter(isTargetChore)
        .some(({ status }) => status === payload.status);
    default:
      return ownDocuments.some(
        (document) =>
          document.choreId === payload.choreId &&
          (document.id === action.id || coversDate(document, payload.occurrenceDate)),
      );
  }
}

function assertNoSilentLoss(history) {
  for (const action of history.actions.filter(({ wasKilledBeforeSave }) => !wasKilledBeforeSave)) {
    const hasNotice = action.phone.notices.some(({ change }) => change?.id === action.id);
    const message = `${getChangeAction(action)} ${action.id} had no effect and no notice`;
    assert.ok(hasNotice || hasTakenEffect(action, history), message);
  }
}

// A row rightly returns after an undo, or while the partner's change conflicts with the completion.
function mayRevertRow(action, completionAction) {
  if (action.payload.choreId !== completionAction.payload.choreId) return false;
  return (
    action.op === 'undo' || (action.op === 'update' && action.phone !== completionAction.phone)
  );
}

function assertNoRevertedRow({ actions }) {
  for (const action of actions) {
    const { id, phone, payload, viewIndex } = action;
    const isStoredCompletion = listWrittenDocuments(phone).some((document) => document.id === id);
    if (!isStoredCompletion || actions.some((other) => mayRevertRow(other, action))) continue;

    const isReverted = phone.views
      .slice(viewIndex)
      .map((view) => view.chores[payload.choreId])
      .some((chore) => chore?.status === 'active' && chore.nextDue === payload.occurrenceDate);
    assert.ok(!isReverted, `The row completed by ${id} was shown again`);
  }
}

/** @param history The phones, their actions, and the server's final `chores` and `completions`. */
export function assertHistoryInvariants(history) {
  assertNoDuplicateCompletion(history);
  assertPhonesEqualServer(history);
  assertNoSilentLoss(history);
  assertNoRevertedRow(history);
}
