import { applyChange, getCompletionPath, getHouseholdPath } from '@twomugs/domain';

import { queryCompletions } from './queries.js';

/** Follows the chore's chain of completions back to the one that covers `date`, if there is one. */
async function findCoveringCompletion(transaction, chore, date) {
  let completionId = chore.lastCompletionId;
  while (completionId) {
    const completion = await transaction.get(getCompletionPath(chore.householdId, completionId));
    if (!completion || (completion.throughDate ?? completion.occurrenceDate) < date) return null;
    if (completion.occurrenceDate <= date) return completion;
    completionId = completion.before?.lastCompletionId;
  }
  return null;
}

/** Refines a completion's conflict when its occurrence was completed or skipped by someone. */
async function explainConflict(transaction, result, { change, userId }) {
  const { chore } = result;
  const completion = await findCoveringCompletion(
    transaction,
    chore,
    change.payload.occurrenceDate,
  );
  if (!completion) return result;

  const isOwn = completion.completedBy === userId;
  if (isOwn && (completion.kind === 'done' || change.payload.kind === 'skipped')) {
    return { outcome: 'unchanged', chore };
  }
  return {
    ...result,
    conflictReason: completion.kind === 'done' ? 'completedByPartner' : 'skipped',
  };
}

function readOwnCompletion(transaction, { id, op, payload }, isRetry) {
  if (op === 'undo')
    return transaction.get(getCompletionPath(payload.householdId, payload.completion.id));
  // On a first attempt the completion cannot exist yet, which saves a read.
  if (op === 'complete' && isRetry)
    return transaction.get(getCompletionPath(payload.householdId, id));
  return null;
}

async function applyToStoredChore(transaction, change, { userId, memberIds, isRetry }) {
  const [chore, completion, household] = await Promise.all([
    transaction.get(change.path),
    readOwnCompletion(transaction, change, isRetry),
    // The assignee may have left since the household listener last reported.
    isRetry && change.payload.fields
      ? transaction.get(getHouseholdPath(change.payload.householdId))
      : null,
  ]);
  return applyChange(chore, change, {
    userId,
    completion,
    memberIds: household?.memberIds ?? memberIds,
  });
}

function sendInTransaction(gateway, change, context) {
  const getPath = (completionId) => getCompletionPath(change.payload.householdId, completionId);

  return gateway.runTransaction(async (transaction) => {
    const result = await applyToStoredChore(transaction, change, context);
    const { outcome, chore, createdCompletion, deletedCompletionId } = result;

    if (outcome === 'conflict' && chore && change.op === 'complete') {
      return explainConflict(transaction, result, { change, userId: context.userId });
    }
    if (outcome === 'applied') transaction.set(change.path, chore);
    if (createdCompletion) transaction.set(getPath(createdCompletion.id), createdCompletion);
    if (deletedCompletionId) transaction.delete(getPath(deletedCompletionId));
    return result;
  });
}

/** Looks for an earlier attempt of this create that reached the server. */
async function recheckCreate(gateway, change, context) {
  const result = await gateway.runTransaction((transaction) =>
    applyToStoredChore(transaction, change, context),
  );
  if (result.outcome !== 'applied') return result;

  // Completions outlive their chore, so one proves that the chore arrived and was deleted since.
  const { householdId, choreId } = change.payload;
  const completions = await gateway.readQuery(
    queryCompletions(householdId, { choreId, maxCount: 1 }),
  );
  return completions.length > 0 ? { outcome: 'unchanged', chore: null } : result;
}

async function sendCreate(gateway, change, context) {
  const result = context.isRetry
    ? await recheckCreate(gateway, change, context)
    : applyChange(null, change, context);
  if (result.outcome === 'applied') await gateway.setDocument(change.path, result.chore);
  return result;
}

/**
 * Makes one attempt to write a change to Firestore.
 *
 * @param {{ userId: string, memberIds: string[], isRetry: boolean }} context `isRetry` means that
 *   an earlier attempt may have reached the server.
 * @returns {Promise<import('@twomugs/domain/applyChange.js').ChangeResult>}
 */
export async function sendChange(gateway, change, context) {
  if (change.payload.settings) {
    await gateway.updateDocument(change.path, change.payload.settings);
    return { outcome: 'applied' };
  }
  if (change.op === 'delete') {
    await gateway.deleteDocument(change.path);
    return { outcome: 'applied', chore: null };
  }
  if (change.op === 'create') return sendCreate(gateway, change, context);
  return sendInTransaction(gateway, change, context);
}
