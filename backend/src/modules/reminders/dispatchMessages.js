import { randomUUID } from 'node:crypto';

import { getNextDigestTime, MAX_MESSAGE_DELAY_MS, UNDO_WINDOW_MS } from '@twomugs/domain';

import { encodeDocument, readDocument, SCHEDULED_MESSAGES } from '../../shared/database.js';
import { processQueue } from '../../shared/workQueue.js';
import { composeReminder } from './choreReminder.js';
import { composeCompletionNotice } from './completionNotice.js';
import { composeDigest } from './dailyDigest.js';
import { encodeRecord, getRecordReference } from './messageRecords.js';
import { sendToUser } from './sendToUser.js';

// If a run crashes, its claim expires and a later run takes the record.
const CLAIM_DURATION_MS = 5 * 60_000;
const RETRY_DELAY_MS = 30_000;
// An undo tapped at the end of its window still has to reach the server.
const UNDO_TRANSIT_MS = 2000;

const COMPOSERS = {
  reminder: composeReminder,
  digest: composeDigest,
  completion: composeCompletionNotice,
};

function checkPushSender({ pushSender, logger }) {
  if (!pushSender) logger.warn('No PushSender is set: pass one to createBackend to send messages.');
  return Boolean(pushSender);
}

function claimRecord({ firestore, clock }, reference) {
  return firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    if (!record || record.sendAt > clock.now()) return null;

    const claim = { claimId: randomUUID(), sendAt: clock.now() + CLAIM_DURATION_MS };
    transaction.update(reference, encodeDocument(claim));
    return { ...record, ...claim };
  });
}

function releaseRecord({ firestore, clock }, reference, { claimId, needsRetry }) {
  return firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    // A trigger replaced or deleted the record while the message was being sent.
    if (record?.claimId !== claimId) return;

    if (needsRetry) {
      transaction.update(reference, encodeDocument({ sendAt: clock.now() + RETRY_DELAY_MS }));
    } else if (record.kind === 'digest') {
      const plannedAt = getNextDigestTime(record.digestTime, clock.now(), record.timezone);
      transaction.update(reference, encodeRecord({}, plannedAt));
    } else {
      transaction.delete(reference);
    }
  });
}

async function dispatchRecord(services, recordId) {
  const reference = getRecordReference(services.firestore, recordId);
  const record = await claimRecord(services, reference);
  if (!record) return;

  const isExpired = services.clock.now() - record.plannedAt > MAX_MESSAGE_DELAY_MS;
  const delivery = isExpired ? null : await COMPOSERS[record.kind](services, record);
  const results = await Promise.all(
    (delivery?.recipientIds ?? []).map((userId) => sendToUser(services, userId, delivery)),
  );
  const needsRetry = results.includes(false);
  await releaseRecord(services, reference, { claimId: record.claimId, needsRetry });
}

/** Sends every message that is due. With none due it costs one query. */
export async function sendDueMessages(services) {
  if (!checkPushSender(services)) return;
  const dueRecords = services.firestore
    .collection(SCHEDULED_MESSAGES)
    .where('sendAt', '<=', new Date(services.clock.now()))
    .orderBy('sendAt');
  await processQueue(services, dueRecords, (record) => dispatchRecord(services, record.id));
}

/** Tells the partner about a completion once it can no longer be undone from the toast. */
export async function announceCompletion(services, { completion, eventTime }) {
  if (completion.kind !== 'done' || completion.isMoved || !checkPushSender(services)) return;
  const undoDeadline = eventTime + UNDO_WINDOW_MS + UNDO_TRANSIT_MS;
  await services.clock.sleep(Math.max(0, undoDeadline - services.clock.now()));

  // The record lets the scheduled run retry a failed send.
  const { id: completionId, householdId, completedBy: userId } = completion;
  const recordId = `completion_${householdId}_${completionId}`;
  const fields = { kind: 'completion', householdId, completionId, userId };
  const reference = getRecordReference(services.firestore, recordId);
  await reference.set(encodeRecord(fields, services.clock.now()));
  await dispatchRecord(services, recordId);
}
