import { getUserPath } from '@twomugs/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { createCallableError } from '../../shared/callableErrors.js';
import { readDocument } from '../../shared/database.js';
import { parseString } from '../../shared/input.js';

const MAX_TOKENS_PER_USER = 10;

/** Assigns a device token to the caller, and takes it from whoever used that device before. */
export function registerPushToken({ firestore }, userId, input) {
  const token = parseString(input, 'token');
  const reference = firestore.doc(getUserPath(userId));

  return firestore.runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (!user) throw createCallableError('no-household');
    if (user.pushTokens.includes(token)) return;

    const previousOwners = reference.parent.where('pushTokens', 'array-contains', token);
    for (const owner of (await transaction.get(previousOwners)).docs) {
      transaction.update(owner.ref, { pushTokens: FieldValue.arrayRemove(token) });
    }
    const pushTokens = [...user.pushTokens, token].slice(-MAX_TOKENS_PER_USER);
    transaction.update(reference, { pushTokens });
  });
}

export function unregisterPushToken({ firestore }, userId, input) {
  const token = parseString(input, 'token');
  const reference = firestore.doc(getUserPath(userId));

  return firestore.runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (user) transaction.update(reference, { pushTokens: FieldValue.arrayRemove(token) });
  });
}
