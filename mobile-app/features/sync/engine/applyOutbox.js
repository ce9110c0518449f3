import { applyChange, getChangeAction } from '@twomugs/domain';

/** What screens and notices need to know about an outbox item. */
export function summarizeChange(item) {
  const { choreId, title, settings } = item.payload;
  return { id: item.id, action: settings ? 'settings' : getChangeAction(item), choreId, title };
}

/** The server snapshot as it will be once the outbox's items have been sent. */
export function applyOutbox(snapshot, items, userId) {
  const chores = { ...snapshot.chores };
  const completions = { ...snapshot.completions };
  const memberIds = snapshot.household?.memberIds ?? [userId];
  let { user } = snapshot;

  for (const item of items) {
    const { settings, choreId, finishedChore, completion } = item.payload;
    if (settings) {
      user = user && { ...user, ...settings };
      continue;
    }

    const knownChore = choreId in chores ? chores[choreId] : finishedChore;
    const result = applyChange(knownChore ?? null, item, { userId, memberIds, completion });
    if (result.outcome !== 'conflict') chores[choreId] = result.chore;
    if (result.createdCompletion) completions[item.id] = result.createdCompletion;
    if (result.deletedCompletionId) completions[result.deletedCompletionId] = null;
  }
  return { ...snapshot, user, chores, completions };
}
