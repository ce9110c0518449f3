import { randomUUID } from 'node:crypto';

import { getHouseholdPath } from '@twomugs/domain';

import { encodeDocument, readMembership } from '../../shared/database.js';
import { parseDisplayName, parseHouseholdName, parseTimeZone } from '../../shared/input.js';
import { issueInvite } from './invites.js';
import { saveUser } from './membership.js';

export function createHousehold(services, userId, input) {
  const { firestore, clock } = services;
  const name = parseHouseholdName(input);
  const displayName = parseDisplayName(input);
  const timezone = parseTimeZone(input);

  return firestore.runTransaction(async (transaction) => {
    const { user, household } = await readMembership(firestore, userId, transaction);
    if (household) return { householdId: household.id, inviteCode: household.inviteCode };

    const householdId = randomUUID();
    const invite = await issueInvite(services, transaction, householdId);
    const newHousehold = {
      ...invite,
      id: householdId,
      name,
      timezone,
      ownerId: userId,
      memberIds: [userId],
      memberNames: { [userId]: displayName },
      createdAt: clock.now(),
    };
    transaction.create(firestore.doc(getHouseholdPath(householdId)), encodeDocument(newHousehold));
    saveUser(services, transaction, user, { id: userId, displayName, householdId });
    return { householdId, inviteCode: invite.inviteCode };
  });
}
