// Maintains the household's `lastOverdueOn`, from which the app counts the streak.
import { endsOverdueState, getHouseholdPath, getZonedDate } from '@twomugs/domain';

import { readDocument } from '../../shared/database.js';

function recordOverdueDay(firestore, { householdId, overdueAt, wasOverdueIn = () => true }) {
  const reference = firestore.doc(getHouseholdPath(householdId));
  return firestore.runTransaction(async (transaction) => {
    const household = await readDocument(reference, transaction);
    if (!household || !wasOverdueIn(household.timezone)) return;

    const lastOverdueOn = getZonedDate(overdueAt, household.timezone);
    if (lastOverdueOn > (household.lastOverdueOn ?? '')) {
      transaction.update(reference, { lastOverdueOn });
    }
  });
}

/** Pausing, rescheduling or deleting an overdue chore leaves no late completion. */
export async function recordOverdueChoreChange(
  { firestore },
  { householdId, before, after, eventTime },
) {
  if (before?.status !== 'active') return;
  if (after && (after.lastCompletionId ?? null) !== (before.lastCompletionId ?? null)) return;

  // `updatedAt` is the time of the tap, so a timely change that syncs late is not counted.
  const changedAt = after ? Math.min(after.updatedAt, eventTime) : eventTime;
  const wasOverdueIn = (timeZone) => endsOverdueState({ before, after, changedAt, timeZone });
  await recordOverdueDay(firestore, { householdId, overdueAt: changedAt, wasOverdueIn });
}

/** A late completion is deleted with its author's account, which must not lengthen the streak. */
export async function recordLateCompletion({ firestore }, { completion, eventTime }) {
  const { householdId, completedAt, onTime, isMoved } = completion;
  if (onTime || isMoved) return;
  await recordOverdueDay(firestore, { householdId, overdueAt: Math.min(completedAt, eventTime) });
}
