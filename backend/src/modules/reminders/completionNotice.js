import {
  getChorePath,
  getCompletionPath,
  getHouseholdPath,
  listResponsibleMembers,
} from '@twomugs/domain';

import { readDocument } from '../../shared/database.js';

/** @returns {Promise<import('./messageRecords.js').Delivery | null>} */
export async function composeCompletionNotice({ firestore }, { householdId, completionId }) {
  const readPath = (path) => readDocument(firestore.doc(path));
  const completion = await readPath(getCompletionPath(householdId, completionId));
  if (!completion) return null;

  const { choreId, completedBy } = completion;
  const [chore, household] = await Promise.all([
    readPath(getChorePath(householdId, choreId)),
    readPath(getHouseholdPath(householdId)),
  ]);
  if (!chore || !household?.memberIds.includes(completedBy)) return null;

  const responsibleIds = listResponsibleMembers(chore, household.memberIds);
  return {
    deduplicationKey: `completion_${completionId}`,
    recipientIds: responsibleIds.filter((userId) => userId !== completedBy),
    message: {
      title: chore.title,
      body: `Completed by ${household.memberNames?.[completedBy] ?? 'your partner'}`,
      data: { kind: 'completion', choreId },
    },
  };
}
