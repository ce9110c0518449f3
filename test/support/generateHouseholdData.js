import { addDays, firstOccurrence, getZonedDate } from '@twomugs/domain';

import { DEMO_CHORES } from '../../dev/demo/demoChores.js';
import { buildChore, buildCompletion, createRange } from './fixtures.js';
import { createSeededRandom } from './seededRandom.js';

const DAY_MS = 86_400_000;

export function generateSchedule({ pickInteger, pickItem }, { today, maxAgeDays, maxInterval }) {
  const repeat = pickItem(['daily', 'weekly', 'monthly']);
  const weekdays = [...new Set(createRange(1 + pickInteger(3)).map(() => pickInteger(7)))].sort();
  return {
    repeat,
    interval: 1 + pickInteger(maxInterval),
    weekdays: repeat === 'weekly' ? weekdays : [],
    monthDay: repeat === 'monthly' ? 1 + pickInteger(31) : null,
    startDate: addDays(today, -pickInteger(maxAgeDays)),
  };
}

/** Seeded random chores around today, and completions spread evenly over the days before. */
export function generateHouseholdData(
  household,
  { now, choreCount, completionCount = 0, historyDays = 5 * 365 },
) {
  const { id: householdId, memberIds, timezone } = household;
  const random = createSeededRandom(choreCount);
  const today = getZonedDate(now, timezone);

  const chores = createRange(choreCount).map((index) => {
    const schedule = generateSchedule(random, { today, maxAgeDays: historyDays, maxInterval: 3 });
    return buildChore({
      ...schedule,
      id: `chore-${index}`,
      householdId,
      title: `${random.pickItem(DEMO_CHORES).title} ${index + 1}`,
      assignee: random.pickItem([...memberIds, 'either']),
      dueTime: random.pickItem([null, null, '08:00', '19:00']),
      nextDue: firstOccurrence(schedule, addDays(today, -random.pickInteger(3))),
      createdBy: memberIds[index % memberIds.length],
      updatedBy: memberIds[0],
    });
  });

  const completions = createRange(completionCount).map((index) => {
    const chore = chores[index % choreCount];
    const completedAt = Math.round(now - DAY_MS * (1 + (historyDays * index) / completionCount));
    return buildCompletion({
      id: `completion-${index}`,
      householdId,
      choreId: chore.id,
      choreTitle: chore.title,
      occurrenceDate: new Date(completedAt).toISOString().slice(0, 10),
      completedBy: random.pickItem(memberIds),
      completedAt,
      onTime: random.pickInteger(5) > 0,
    });
  });

  return { chores, completions };
}
