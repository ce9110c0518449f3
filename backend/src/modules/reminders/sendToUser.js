import { getUserPath } from '@twomugs/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { encodeDocument, readDocument, SENT_MESSAGES } from '../../shared/database.js';
import { unregisterPushToken } from './pushTokens.js';

const RECEIPT_LIFETIME_MS = 7 * 24 * 60 * 60_000;

/** Adds to the receipt, and returns, the user's tokens that have not had this message. */
function claimTokens({ firestore, clock }, userReference, receiptReference) {
  return firestore.runTransaction(async (transaction) => {
    const user = await readDocument(userReference, transaction);
    if (!user?.remindersOn) return [];

    const sentTokens = (await readDocument(receiptReference, transaction))?.tokens ?? [];
    const unsentTokens = user.pushTokens.filter((token) => !sentTokens.includes(token));
    if (unsentTokens.length > 0) {
      const expiresAt = clock.now() + RECEIPT_LIFETIME_MS;
      const tokens = [...sentTokens, ...unsentTokens];
      transaction.set(receiptReference, encodeDocument({ tokens, expiresAt }));
    }
    return unsentTokens;
  });
}

/**
 * Sends a delivery at most once to each of a user's devices.
 *
 * @returns {Promise<boolean>} False if a send failed and should be retried.
 */
export async function sendToUser(services, userId, { deduplicationKey, message }) {
  const userReference = services.firestore.doc(getUserPath(userId));
  const receiptReference = userReference.collection(SENT_MESSAGES).doc(deduplicationKey);

  async function sendToToken(token) {
    try {
      const status = await services.pushSender.send(token, message);
      if (status === 'unregistered') await unregisterPushToken(services, userId, { token });
      return true;
    } catch (error) {
      services.logger.error(`Sending ${deduplicationKey} failed; it will be retried.`, error);
      await receiptReference.update({ tokens: FieldValue.arrayRemove(token) });
      return false;
    }
  }

  const tokens = await claimTokens(services, userReference, receiptReference);
  const results = await Promise.all(tokens.map(sendToToken));
  return results.every(Boolean);
}
