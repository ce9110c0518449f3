// The writes that change who belongs to a household. Each runs inside the caller's transaction.
import { DEFAULT_DIGEST_TIME, getHouseholdPath, getUserPath } from '@twomugs/domain';

import { createCallableError } from '../../shared/callableErrors.js';
import { encodeDocument, HOUSEHOLD_JOBS, readMembership } from '../../shared/database.js';

const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

export async function requireHousehold(firestore, userId, transaction) {
  const { household } = await readMembership(firestore, userId, transaction);
  if (!household) throw createCallableError('no-household');
  return household;
}

/** Writes `id`, `displayName` and `householdId`, creating the user document if it is missing. */
export function saveUser({ firestore, clock }, transaction, existingUser, updates) {
  const defaults = {
    pushTokens: [],
    digestTime: DEFAULT_DIGEST_TIME,
    remindersOn: true,
    createdAt: clock.now(),
  };
  const user = { ...defaults, ...existingUser, ...updates };
  transaction.set(firestore.doc(getUserPath(user.id)), encodeDocument(user));
}

export function addMember({ firestore }, transaction, { household, userId, displayName }) {
  transaction.update(firestore.doc(getHouseholdPath(household.id)), {
    ...NO_INVITE,
    memberIds: [...household.memberIds, userId],
    memberNames: { ...household.memberNames, [userId]: displayName },
  });
}

/**
 * Ends the membership at once, and records a job for the documents below the household, which can
 * be too many for one transaction. With `targetHouseholdId` the job moves them there.
 */
export function removeMember({ firestore, clock }, transaction, departure) {
  const { household, userId, targetHouseholdId = null } = departure;
  const reference = firestore.doc(getHouseholdPath(household.id));
  const memberIds = household.memberIds.filter((memberId) => memberId !== userId);
  const wasLastMember = memberIds.length === 0;

  if (wasLastMember) {
    transaction.delete(reference);
  } else {
    const { [userId]: removedName, ...memberNames } = household.memberNames ?? {};
    transaction.update(reference, { ...NO_INVITE, memberIds, memberNames, ownerId: memberIds[0] });
  }

  const job = { userId, householdId: household.id, targetHouseholdId, wasLastMember };
  transaction.create(
    firestore.collection(HOUSEHOLD_JOBS).doc(),
    encodeDocument({ ...job, createdAt: clock.now() }),
  );
}
