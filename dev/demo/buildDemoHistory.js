import { randomUUID } from 'node:crypto';

import * as domain from '@twomugs/domain';

export const HISTORY_DAYS = 12 * 7;
const MINUTE_MS = 60_000;

/** Replays a demo chore's past through the domain, so the documents are what the app would write. */
export function buildDemoHistory(demoChore, { household, now }) {
  const { dueInDays = -HISTORY_DAYS, idleDays = 0, isPaused, ...fields } = demoChore;
  const { memberIds, timezone } = household;
  const today = domain.getZonedDate(now, timezone);
  const completions = [];
  let chore = null;

  function applyRequest(request, createdAt, userId) {
    const change = { ...request, id: randomUUID(), createdAt };
    const result = domain.applyChange(chore, change, { userId, memberIds });
    chore = result.chore;
    if (result.createdCompletion) completions.push(result.createdCompletion);
  }

  const values = { ...domain.createDefaultFields(domain.addDays(today, dueInDays)), ...fields };
  const identity = { id: randomUUID(), householdId: household.id };
  applyRequest(domain.requestCreate(identity, values), household.createdAt, memberIds[0]);

  const historyEnd = now - idleDays * 24 * 60 * MINUTE_MS;
  while (chore.status === 'active' && domain.dueMoment(chore, timezone) < historyEnd) {
    // Varies the author, lateness and skips from one occurrence to the next.
    const variant = completions.length + chore.title.length;
    const authorIds = domain.listResponsibleMembers(chore, memberIds);
    const usualTime = domain.toTimestamp(chore.nextDue, chore.dueTime ?? '18:30', timezone);
    const delayMinutes = variant % 9 === 0 ? 14 * 60 : -5 - (variant % 40);
    const completedAt = Math.min(usualTime + delayMinutes * MINUTE_MS, now);
    const createRequest = variant % 17 === 0 ? domain.requestSkip : domain.requestComplete;

    const request = createRequest(chore, new Date(completedAt), timezone);
    applyRequest(request, completedAt, authorIds[variant % authorIds.length]);
  }

  if (isPaused) applyRequest(domain.requestPause(chore), historyEnd, memberIds[0]);
  return { chore, completions };
}
