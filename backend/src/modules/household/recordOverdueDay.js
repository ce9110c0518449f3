import { endsOverdueState, getHouseholdPath, getZonedDate } from '@twomugs/domain';

import { readDocument } from '../../shared/database.js';

/** Records the day for the streak when an overdue chore is paused, rescheduled or deleted. */
export async function recordOverdueDay({ firestore }, { householdId, before, after, eventTime }) {
  if (before?.status !== 'active') return;
  // A completion carries its own `onTime`.
  if (after && (after.lastCompletionId ?? null) !== (before.lastCompletionId ?? null)) return;

  // `updatedAt` is the time of the tap, so a timely change that syncs late is not counted.
  const changedAt = after ? Math.min(after.updatedAt, eventTime) : eventTime;
  const reference = firestore.doc(getHouseholdPath(householdId));
  await firestore.runTransaction(async (transaction) => {
    const household = await readDocument(reference, transaction);
    if (!household) return;
    if (!endsOverdueState({ before, after, changedAt, timeZone: household.timezone })) return;

    const lastOverdueOn = getZonedDate(changedAt, household.timezone);
    if (lastOverdueOn > (household.lastOverdueOn ?? '')) {
      transaction.update(reference, { lastOverdueOn });
    }
  });
}
