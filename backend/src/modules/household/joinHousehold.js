import { MAX_MEMBERS, normalizeInviteCode } from '@twomugs/domain';

import { createCallableError } from '../../shared/callableErrors.js';
import { JOIN_FAILURES, readDocument, readMembership } from '../../shared/database.js';
import { parseDisplayName, parseString } from '../../shared/input.js';
import { runMembershipTransaction } from './householdJobs.js';
import { findInvitingHousehold } from './invites.js';
import { addMember, removeMember, saveUser } from './membership.js';

const MAX_FAILURES_PER_WINDOW = 10;
const FAILURE_WINDOW_MS = 60 * 60_000;

const isFull = (household) => household.memberIds.length >= MAX_MEMBERS;

function findCodeFailure(household, code, now) {
  if (!household) return 'code-not-found';
  if (isFull(household)) return 'household-full';
  if (household.inviteCode !== code || household.inviteExpiresAt < now) return 'code-expired';
  return null;
}

async function attemptJoin(services, transaction, { userId, code, displayName }) {
  const { firestore, clock } = services;
  const now = clock.now();

  const failuresReference = firestore.collection(JOIN_FAILURES).doc(userId);
  const failures = await readDocument(failuresReference, transaction);
  const failureTimes = failures?.times.filter((time) => time > now - FAILURE_WINDOW_MS) ?? [];
  if (failureTimes.length >= MAX_FAILURES_PER_WINDOW) return { failure: 'too-many-attempts' };

  const household = await findInvitingHousehold(firestore, transaction, code);
  if (household?.memberIds.includes(userId)) {
    return isFull(household) ? { householdId: household.id } : { failure: 'own-code' };
  }
  const failure = findCodeFailure(household, code, now);
  if (failure) {
    transaction.set(failuresReference, { times: [...failureTimes, now] });
    return { failure };
  }

  const { user, household: oldHousehold } = await readMembership(firestore, userId, transaction);
  if (oldHousehold) {
    if (isFull(oldHousehold)) return { failure: 'already-paired' };
    const departure = { household: oldHousehold, userId, targetHouseholdId: household.id };
    removeMember(services, transaction, departure);
  }
  addMember(services, transaction, { household, userId, displayName });
  saveUser(services, transaction, user, { id: userId, displayName, householdId: household.id });
  return { householdId: household.id };
}

export async function joinHousehold(services, userId, input) {
  const code = normalizeInviteCode(parseString(input, 'code'));
  const displayName = parseDisplayName(input);

  // Throwing inside the transaction would roll back the failure count.
  const { failure, householdId } = await runMembershipTransaction(services, userId, (transaction) =>
    attemptJoin(services, transaction, { userId, code, displayName }),
  );
  if (failure) throw createCallableError(failure);
  return { householdId };
}
