import { encodeDocument, readDocument, SCHEDULED_MESSAGES } from '../../shared/database.js';

/**
 * @typedef {object} MessageRecord `scheduledMessages/{id}`; each kind adds its own fields.
 * @property {'reminder' | 'digest' | 'completion'} kind
 * @property {string} householdId
 * @property {number} plannedAt When the message should go out.
 * @property {number} sendAt When a run next picks it up; a claim or a retry moves it forward.
 * @property {string} [claimId] Identifies the run that holds the record.
 */

/**
 * @typedef {object} Delivery A message composed from current data.
 * @property {string} deduplicationKey Each recipient gets one message per key.
 * @property {string[]} recipientIds
 * @property {import('../../shared/services.js').PushMessage} message
 */

export function getRecordReference(firestore, recordId) {
  return firestore.collection(SCHEDULED_MESSAGES).doc(recordId);
}

export function encodeRecord(fields, plannedAt) {
  return encodeDocument({ ...fields, plannedAt, sendAt: plannedAt });
}

/**
 * Brings one record up to date. Triggers repeat and arrive out of order, so `readPlan` reads the
 * current documents in the transaction and resolves to `{ fields, plannedAt }` or null.
 */
export function updateRecord(firestore, recordId, readPlan) {
  const reference = getRecordReference(firestore, recordId);
  return firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    const plan = await readPlan(transaction);

    // An unchanged record keeps its time: it may be due and not yet sent.
    const isUnchanged =
      plan && Object.entries(plan.fields).every(([field, value]) => record?.[field] === value);
    if (isUnchanged) return;

    if (plan?.plannedAt) transaction.set(reference, encodeRecord(plan.fields, plan.plannedAt));
    else if (record) transaction.delete(reference);
  });
}
