import { getUserPath } from '@twomugs/domain';

import {
  ACCOUNT_DELETIONS,
  deleteMatches,
  encodeDocument,
  JOIN_FAILURES,
  SCHEDULED_MESSAGES,
  updateMatchingChores,
} from '../../shared/database.js';
import { resumeJobs } from '../../shared/workQueue.js';
import { leaveHousehold } from '../household/index.js';

// Collection group queries reach the households that the user left earlier too.
async function deleteUserData(firestore, userId) {
  await deleteMatches(firestore.collectionGroup('completions').where('completedBy', '==', userId));
  for (const field of ['createdBy', 'updatedBy']) {
    const chores = firestore.collectionGroup('chores').where(field, '==', userId);
    await updateMatchingChores(chores, { [field]: null });
  }
  await firestore.recursiveDelete(firestore.doc(getUserPath(userId)));
  await deleteMatches(firestore.collection(SCHEDULED_MESSAGES).where('userId', '==', userId));
  await firestore.collection(JOIN_FAILURES).doc(userId).delete();
}

async function deleteLogin(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

// Every step is idempotent, and the job is deleted last.
async function runAccountDeletion(services, userId) {
  await leaveHousehold(services, userId);
  await deleteUserData(services.firestore, userId);
  await deleteLogin(services.auth, userId);
  await services.firestore.collection(ACCOUNT_DELETIONS).doc(userId).delete();
}

export async function deleteAccount(services, userId) {
  const job = encodeDocument({ createdAt: services.clock.now() });
  await services.firestore.collection(ACCOUNT_DELETIONS).doc(userId).set(job);
  await runAccountDeletion(services, userId);
}

export function resumeAccountDeletions(services) {
  return resumeJobs(services, ACCOUNT_DELETIONS, (job) => runAccountDeletion(services, job.id));
}
