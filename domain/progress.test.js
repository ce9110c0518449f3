import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ALEX,
  BERLIN,
  buildChore,
  buildCompletion,
  buildHousehold,
  parseZonedTime,
  SAM,
} from '../test/support/fixtures.js';
import { countStreakDays, listWeekStarts, summarizeMemberProgress } from './progress.js';

const getTimestamp = (text) => parseZonedTime(text).getTime();

describe('summarizeMemberProgress', () => {
  const weekStarts = listWeekStarts('2027-01-14', 4);
  const summarizeCompletions = (overridesList) =>
    summarizeMemberProgress(overridesList.map(buildCompletion), {
      userId: ALEX,
      weekStarts,
      timeZone: BERLIN,
    });

  test("splits weeks at the household's Monday 00:00", () => {
    const times = ['2026-12-20 23:59', '2026-12-21 00:00', '2027-01-10 23:59', '2027-01-11 00:00'];
    const summary = summarizeCompletions(
      times.map((time) => ({ completedAt: getTimestamp(time) })),
    );
    assert.deepEqual(summary.weeklyCounts, [1, 0, 1, 1]);
  });

  test("counts neither skips nor the partner's completions", () => {
    const completions = [{}, { onTime: false }, { kind: 'skipped' }, { completedBy: SAM }];
    assert.deepEqual(summarizeCompletions(completions), {
      weeklyCounts: [0, 0, 0, 2],
      totalCount: 2,
      onTimeRate: 0.5,
    });
  });

  test('has no rate without completions', () => {
    assert.equal(summarizeCompletions([]).onTimeRate, null);
  });
});

describe('countStreakDays on 14 January, for a household created on 4 January', () => {
  const completions = [
    buildCompletion(),
    buildCompletion({ completedAt: getTimestamp('2027-01-09 00:30'), onTime: false }),
  ];
  const household = buildHousehold({ lastOverdueOn: '2027-01-12' });

  for (const [description, overrides, expectedDays] of [
    ['nothing was ever overdue', {}, 11],
    ['a chore is overdue', { chores: [buildChore()] }, 0],
    ['the last late completion was on 9 January', { completions }, 5],
    ['an overdue chore was paused on 12 January', { completions, household }, 2],
  ]) {
    test(`is ${expectedDays} when ${description}`, () => {
      const streakDays = countStreakDays({
        household: buildHousehold(),
        chores: [buildChore({ nextDue: '2027-01-18' })],
        completions: [buildCompletion()],
        now: parseZonedTime('2027-01-14 10:00'),
        ...overrides,
      });
      assert.equal(streakDays, expectedDays);
    });
  }
});
