// The bulk work after a member leaves. Every step is idempotent, and the job is deleted last.
import { decodeSnapshot, EITHER_ASSIGNEE, getChoresPath, getHouseholdPath } from '@twomugs/domain';

import {
  deleteMatches,
  HOUSEHOLD_JOBS,
  INVITES,
  SCHEDULED_MESSAGES,
  updateMatchingChores,
} from '../../shared/database.js';
import { resumeJobs } from '../../shared/workQueue.js';
import { moveHouseholdData } from './moveHouseholdData.js';

function unassignChores(firestore, { userId, householdId }) {
  const chores = firestore.collection(getChoresPath(householdId)).where('assignee', '==', userId);
  return updateMatchingChores(chores, { assignee: EITHER_ASSIGNEE });
}

async function deleteHouseholdData(firestore, { householdId }) {
  await firestore.recursiveDelete(firestore.doc(getHouseholdPath(householdId)));
  for (const name of [INVITES, SCHEDULED_MESSAGES]) {
    await deleteMatches(firestore.collection(name).where('householdId', '==', householdId));
  }
}

async function runHouseholdJob({ firestore }, job) {
  if (job.targetHouseholdId) await moveHouseholdData(firestore, job);
  if (job.wasLastMember) await deleteHouseholdData(firestore, job);
  else await unassignChores(firestore, job);
  await firestore.collection(HOUSEHOLD_JOBS).doc(job.id).delete();
}

async function finishHouseholdJobs(services, userId) {
  const jobs = services.firestore.collection(HOUSEHOLD_JOBS).where('userId', '==', userId);
  for (const snapshot of (await jobs.get()).docs) {
    await runHouseholdJob(services, decodeSnapshot(snapshot));
  }
}

/** Runs a membership change after the user's earlier jobs, then runs the job that it recorded. */
export async function runMembershipTransaction(services, userId, changeMembership) {
  await finishHouseholdJobs(services, userId);
  const result = await services.firestore.runTransaction(changeMembership);
  await finishHouseholdJobs(services, userId);
  return result;
}

export function resumeHouseholdJobs(services) {
  return resumeJobs(services, HOUSEHOLD_JOBS, (job) => runHouseholdJob(services, job));
}
