import { randomInt } from 'node:crypto';

import {
  getHouseholdPath,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '@twomugs/domain';

import { encodeDocument, INVITES, readDocument } from '../../shared/database.js';
import { requireHousehold } from './membership.js';

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Reserves an unused code, and returns the household fields that make it the current one. */
export async function issueInvite({ firestore, clock }, transaction, householdId) {
  let reference;
  do {
    reference = firestore.collection(INVITES).doc(generateInviteCode());
  } while (await readDocument(reference, transaction));

  // The record outlives the code, so that an old code reads "expired" rather than "not found".
  transaction.create(reference, { householdId });
  return { inviteCode: reference.id, inviteExpiresAt: clock.now() + INVITE_LIFETIME_MS };
}

/** The household that issued `code`, whether or not the code is still valid. */
export async function findInvitingHousehold(firestore, transaction, code) {
  // Anything else could be an invalid document path.
  if (code.length !== INVITE_CODE_LENGTH || !/^[A-Z0-9]+$/.test(code)) return null;
  const invite = await readDocument(firestore.collection(INVITES).doc(code), transaction);
  return invite && readDocument(firestore.doc(getHouseholdPath(invite.householdId)), transaction);
}

export function regenerateInvite(services, userId) {
  const { firestore } = services;
  return firestore.runTransaction(async (transaction) => {
    const household = await requireHousehold(firestore, userId, transaction);
    const invite = await issueInvite(services, transaction, household.id);
    transaction.update(firestore.doc(getHouseholdPath(household.id)), encodeDocument(invite));
    return { inviteCode: invite.inviteCode };
  });
}
