import { getUserPath } from '@twomugs/domain';

import { readMembership } from '../../shared/database.js';
import { runMembershipTransaction } from './householdJobs.js';
import { removeMember } from './membership.js';

export function leaveHousehold(services, userId) {
  const { firestore } = services;
  return runMembershipTransaction(services, userId, async (transaction) => {
    const { household } = await readMembership(firestore, userId, transaction);
    if (!household) return;
    removeMember(services, transaction, { household, userId });
    transaction.update(firestore.doc(getUserPath(userId)), { householdId: null });
  });
}
