import { createCallableError } from '../../shared/callableErrors.js';
import { ACCOUNT_DELETIONS, readDocument } from '../../shared/database.js';

/** Rejects a deleted account, whose ID token stays valid for up to an hour. */
export async function verifyCaller({ auth, firestore }, userId, { isAllowedWhileDeleting }) {
  if (!userId) throw createCallableError('signed-out');

  const [{ users }, deletion] = await Promise.all([
    auth.getUsers([{ uid: userId }]),
    readDocument(firestore.collection(ACCOUNT_DELETIONS).doc(userId)),
  ]);
  if (users.length === 0 || (deletion && !isAllowedWhileDeleting)) {
    throw createCallableError('account-deleted');
  }
  if (users[0].disabled) throw createCallableError('signed-out');
}
