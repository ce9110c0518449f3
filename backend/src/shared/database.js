import { convertTimestamps, decodeSnapshot, getHouseholdPath, getUserPath } from '@twomugs/domain';

// Server-only collections; firestore.rules denies clients all access to them.
export const INVITES = 'invites';
export const JOIN_FAILURES = 'joinFailures';
export const HOUSEHOLD_JOBS = 'householdJobs';
export const ACCOUNT_DELETIONS = 'accountDeletions';
export const SCHEDULED_MESSAGES = 'scheduledMessages';
export const SENT_MESSAGES = 'sentMessages';

const PAGE_SIZE = 250;

/** The stored form of a document whose timestamps are epoch milliseconds. */
export function encodeDocument(document) {
  return convertTimestamps(document, (timestamp) => new Date(timestamp));
}

/** Reads inside `transaction` when one is given. Resolves to null for a missing document. */
export async function readDocument(reference, transaction) {
  return decodeSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Reads a user and their household; either may be null. */
export async function readMembership(firestore, userId, transaction) {
  const user = await readDocument(firestore.doc(getUserPath(userId)), transaction);
  if (!user?.householdId) return { user, household: null };
  const householdReference = firestore.doc(getHouseholdPath(user.householdId));
  return { user, household: await readDocument(householdReference, transaction) };
}

/**
 * Calls `writeDocument(transaction, snapshot)` for every match of `query`, one page a transaction.
 * The write must remove the document from the query, which makes an interrupted run resumable.
 */
export async function drainQuery(query, writeDocument) {
  let documentCount;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(query.limit(PAGE_SIZE));
      page.forEach((snapshot) => writeDocument(transaction, snapshot));
      return page.size;
    });
  } while (documentCount === PAGE_SIZE);
}

export function deleteMatches(query) {
  return drainQuery(query.select(), (transaction, snapshot) => transaction.delete(snapshot.ref));
}

/** Applies `updates` to every chore that `query` matches; they must end the match. */
export function updateMatchingChores(query, updates) {
  return drainQuery(query, (transaction, snapshot) => {
    transaction.update(snapshot.ref, { ...updates, revision: (snapshot.get('revision') ?? 0) + 1 });
  });
}
