import { buildAgenda, decodeSnapshot, getNextDigestTime, getZonedDate } from '@twomugs/domain';

import { readMembership } from '../../shared/database.js';
import { queryActiveChores } from '../household/index.js';
import { updateRecord } from './messageRecords.js';

export function planDigest({ firestore }, { userId, eventTime }) {
  return updateRecord(firestore, `digest_${userId}`, async (transaction) => {
    const { user, household } = await readMembership(firestore, userId, transaction);
    if (!household || !user.remindersOn) return null;

    const { digestTime, householdId } = user;
    return {
      fields: { kind: 'digest', userId, householdId, digestTime, timezone: household.timezone },
      plannedAt: getNextDigestTime(digestTime, eventTime, household.timezone),
    };
  });
}

/** @returns {Promise<import('./messageRecords.js').Delivery | null>} */
export async function composeDigest({ firestore, clock }, record) {
  const { household } = await readMembership(firestore, record.userId);
  if (!household) return null;

  const now = new Date(clock.now());
  const dueChores = await queryActiveChores(firestore, household.id)
    .where('nextDue', '<=', getZonedDate(now, household.timezone))
    .get();
  if (dueChores.empty) return null;

  const agenda = buildAgenda(dueChores.docs.map(decodeSnapshot), now, household.timezone);
  return {
    deduplicationKey: `digest_${getZonedDate(record.plannedAt, household.timezone)}`,
    recipientIds: [record.userId],
    message: {
      title: 'Today’s chores',
      body: `${agenda.today.length} due today, ${agenda.overdue.length} overdue`,
      data: { kind: 'digest' },
    },
  };
}
