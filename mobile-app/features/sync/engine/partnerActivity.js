// Derives what the partner did from two consecutive server snapshots.
import { getCompletionAction } from '@twomugs/domain';

import { indexById } from './documentMaps.js';

export function listRemoved(previousDocuments, documents) {
  const ids = new Set(documents.map(({ id }) => id));
  return previousDocuments.filter(({ id }) => !ids.has(id));
}

function getChoreAction(previous, chore) {
  // A chore can also enter the list through an undo, or with a partner who joins.
  if (!previous) return chore.revision === 1 ? 'create' : null;
  const isServerWrite = previous.updatedAt === chore.updatedAt;
  const isCompletion = (previous.lastCompletionId ?? null) !== (chore.lastCompletionId ?? null);
  if (isServerWrite || isCompletion) return null;
  if (previous.status === chore.status) return 'edit';
  return chore.status === 'paused' ? 'pause' : 'resume';
}

export function listChoreActivities(previousChores, chores, partnerId) {
  const previousById = indexById(previousChores);
  return chores
    .filter((chore) => chore.updatedBy === partnerId)
    .map((chore) => ({ action: getChoreAction(previousById[chore.id], chore), title: chore.title }))
    .filter(({ action }) => action);
}

export function listCompletionActivities(previousCompletions, completions, partnerId) {
  const isByPartner = (completion) => completion.completedBy === partnerId;
  const added = listRemoved(completions, previousCompletions).filter(isByPartner);
  const removed = listRemoved(previousCompletions, completions).filter(isByPartner);
  return [
    ...added.map((completion) => ({
      action: getCompletionAction(completion),
      title: completion.choreTitle,
    })),
    ...removed.map((completion) => ({ action: 'undo', title: completion.choreTitle })),
  ];
}
