// Every query that the app runs. One with a filter and an order on different fields needs an entry
// in backend/firestore.indexes.json.
import { getChoresPath, getCompletionsPath } from '@twomugs/domain';

export function queryLiveChores(householdId) {
  return { path: getChoresPath(householdId), filters: [['status', 'in', ['active', 'paused']]] };
}

export function queryFinishedChores(householdId, maxCount) {
  const filters = [['status', '==', 'done']];
  return { path: getChoresPath(householdId), filters, descendingBy: 'updatedAt', maxCount };
}

/**
 * @typedef {object} CompletionCriteria Set `choreId` or `since`.
 * @property {string} [choreId]
 * @property {number} [since] Earliest `completedAt`.
 * @property {number} [maxCount]
 */

/** @param {CompletionCriteria} criteria */
export function queryCompletions(householdId, { choreId, since, maxCount }) {
  const filters = [
    choreId && ['choreId', '==', choreId],
    since && ['completedAt', '>=', new Date(since)],
  ].filter(Boolean);
  return { path: getCompletionsPath(householdId), filters, descendingBy: 'completedAt', maxCount };
}

/**
 * Evaluates `queryCompletions` on documents in memory.
 *
 * @param {CompletionCriteria} criteria
 */
export function filterCompletions(completions, { choreId, since, maxCount }) {
  return completions
    .filter((completion) => !choreId || completion.choreId === choreId)
    .filter((completion) => !since || completion.completedAt >= since)
    .sort((first, second) => second.completedAt - first.completedAt)
    .slice(0, maxCount);
}
