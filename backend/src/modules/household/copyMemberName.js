import { getHouseholdPath } from '@twomugs/domain';

import { readMembership } from '../../shared/database.js';

/** Copies the display name to the household, since the partner cannot read the user document. */
export function copyMemberName({ firestore }, userId) {
  // Triggers arrive out of order, so the name is read here rather than taken from the event.
  return firestore.runTransaction(async (transaction) => {
    const { user, household } = await readMembership(firestore, userId, transaction);
    if (!household || household.memberNames?.[userId] === user.displayName) return;
    transaction.update(firestore.doc(getHouseholdPath(household.id)), {
      memberNames: { ...household.memberNames, [userId]: user.displayName },
    });
  });
}
