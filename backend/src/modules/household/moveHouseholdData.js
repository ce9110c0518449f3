import { getChoresPath, getCompletionsPath, MAX_ACTIVE_CHORES } from '@twomugs/domain';

import { drainQuery } from '../../shared/database.js';
import { countActiveChores, queryActiveChores } from './choreLimit.js';

/** Moves a solo user's chores and own completions to the household that they joined, ids intact. */
export async function moveHouseholdData(firestore, { userId, householdId, targetHouseholdId }) {
  const createMover = (getPath, updates) => (transaction, snapshot) => {
    const target = firestore.collection(getPath(targetHouseholdId)).doc(snapshot.id);
    transaction.set(target, { ...snapshot.data(), ...updates, householdId: targetHouseholdId });
    transaction.delete(snapshot.ref);
  };
  const moveChore = createMover(getChoresPath);
  const moveChoreAsPaused = createMover(getChoresPath, { status: 'paused' });
  // `isMoved` keeps the completion trigger from announcing old history to the new partner.
  const moveCompletion = createMover(getCompletionsPath, { isMoved: true });

  const activeChores = queryActiveChores(firestore, householdId);
  await firestore.runTransaction(async (transaction) => {
    const activeCount = await countActiveChores(firestore, transaction, targetHouseholdId);
    if (activeCount >= MAX_ACTIVE_CHORES) return;
    const withinLimit = await transaction.get(activeChores.limit(MAX_ACTIVE_CHORES - activeCount));
    withinLimit.forEach((snapshot) => moveChore(transaction, snapshot));
  });
  await drainQuery(activeChores, moveChoreAsPaused);
  await drainQuery(firestore.collection(getChoresPath(householdId)), moveChore);

  const completions = firestore.collection(getCompletionsPath(householdId));
  await drainQuery(completions.where('completedBy', '==', userId), moveCompletion);
}
