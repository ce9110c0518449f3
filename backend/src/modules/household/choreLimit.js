import { getChoresPath, getHouseholdPath, MAX_ACTIVE_CHORES } from '@twomugs/domain';

import { readDocument } from '../../shared/database.js';

export function queryActiveChores(firestore, householdId) {
  return firestore.collection(getChoresPath(householdId)).where('status', '==', 'active');
}

export async function countActiveChores(firestore, transaction, householdId) {
  const result = await transaction.get(queryActiveChores(firestore, householdId).count());
  return result.data().count;
}

/** Maintains the flag that the security rules check, since rules cannot count documents. */
export async function updateChoreLimitFlag({ firestore }, { householdId, before, after }) {
  if ((before?.status === 'active') === (after?.status === 'active')) return;

  const reference = firestore.doc(getHouseholdPath(householdId));
  await firestore.runTransaction(async (transaction) => {
    const household = await readDocument(reference, transaction);
    if (!household) return;
    const activeCount = await countActiveChores(firestore, transaction, householdId);
    const isOverChoreLimit = activeCount > MAX_ACTIVE_CHORES;
    if (isOverChoreLimit !== Boolean(household.isOverChoreLimit)) {
      transaction.update(reference, { isOverChoreLimit });
    }
  });
}
