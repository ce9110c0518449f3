import { getChorePath, getCompletionPath, getHouseholdPath, getUserPath } from '@twomugs/domain';

import { encodeDocument } from '../../backend/src/shared/database.js';
import { buildHousehold, buildUser } from './fixtures.js';

/** A household, its members' users, its chores and its completions, keyed by document path. */
export function buildHouseholdDocuments({
  household = buildHousehold(),
  chores = [],
  completions = [],
}) {
  const householdId = household.id;
  const users = household.memberIds.map((id) =>
    buildUser({ id, householdId, displayName: household.memberNames[id] }),
  );
  return Object.fromEntries([
    [getHouseholdPath(householdId), household],
    ...users.map((user) => [getUserPath(user.id), user]),
    ...chores.map((chore) => [getChorePath(householdId, chore.id), chore]),
    ...completions.map((completion) => [getCompletionPath(householdId, completion.id), completion]),
  ]);
}

export function writeDocumentsByPath(firestore, documentsByPath) {
  const batch = firestore.batch();
  for (const [path, document] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(path), encodeDocument(document));
  }
  return batch.commit();
}
