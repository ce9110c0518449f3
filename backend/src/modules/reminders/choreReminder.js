import {
  chooseSendTime,
  getChorePath,
  getHouseholdPath,
  getReminderTimes,
  getZonedDate,
  listResponsibleMembers,
} from '@twomugs/domain';

import { readDocument } from '../../shared/database.js';
import { updateRecord } from './messageRecords.js';

async function readReminder(firestore, { householdId, choreId }, transaction) {
  const chore = await readDocument(firestore.doc(getChorePath(householdId, choreId)), transaction);
  const household = await readDocument(firestore.doc(getHouseholdPath(householdId)), transaction);
  const times = chore && household && getReminderTimes(chore, household.timezone);
  return { chore, household, times };
}

function describeDueDate({ nextDue, dueTime }, today) {
  const time = dueTime ? ` at ${dueTime}` : '';
  if (nextDue < today) return `Was due yesterday${time}`;
  return nextDue === today ? `Due today${time}` : `Due tomorrow${time}`;
}

export function planReminder({ firestore }, { householdId, choreId, eventTime }) {
  return updateRecord(firestore, `reminder_${householdId}_${choreId}`, async (transaction) => {
    const { times } = await readReminder(firestore, { householdId, choreId }, transaction);
    if (!times) return null;
    return {
      fields: { kind: 'reminder', householdId, choreId, ...times },
      plannedAt: chooseSendTime(times, eventTime),
    };
  });
}

/** @returns {Promise<import('./messageRecords.js').Delivery | null>} */
export async function composeReminder({ firestore, clock }, record) {
  const { chore, household, times } = await readReminder(firestore, record);
  // The chore changed, and its trigger has not updated the record yet.
  if (times?.dueAt !== record.dueAt || times.remindAt !== record.remindAt) return null;

  return {
    deduplicationKey: `reminder_${chore.id}_${times.dueAt}`,
    recipientIds: listResponsibleMembers(chore, household.memberIds),
    message: {
      title: chore.title,
      body: describeDueDate(chore, getZonedDate(clock.now(), household.timezone)),
      data: { kind: 'reminder', choreId: chore.id },
    },
  };
}
