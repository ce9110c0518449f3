import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createRange } from '../test/support/fixtures.js';
import { formatRruleText, parseRruleText } from '../test/support/rruleText.js';
import {
  countOccurrencesThrough,
  firstOccurrence,
  listUpcomingDates,
  planCatchUp,
} from './recurrence.js';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 400 };
const INTERVALS = createRange(12).map((index) => index + 1);
const MONTH_DAYS = createRange(31).map((index) => index + 1);
const WEEKDAY_SETS = createRange(127).map((index) =>
  createRange(7).filter((weekday) => (index + 1) & (1 << weekday)),
);

const formatDate = (date) => date.toISOString().slice(0, 10);
const shiftDate = (date, dayCount) => new Date(new Date(date).getTime() + dayCount * 86_400_000);

function matchesPattern({ repeat, weekdays, monthDay }, day) {
  if (repeat === 'daily') return true;
  if (repeat === 'weekly') return weekdays.includes(day.getUTCDay());
  const isLastDayOfMonth = shiftDate(day, 1).getUTCDate() === 1;
  return day.getUTCDate() === monthDay || (isLastDayOfMonth && day.getUTCDate() < monthDay);
}

function startsPeriod({ repeat }, day) {
  return { daily: true, weekly: day.getUTCDay() === 1, monthly: day.getUTCDate() === 1 }[repeat];
}

/** Reference implementation: visits every calendar day and shares no code with the domain. */
function listReferenceDates(schedule, count) {
  let day = new Date(schedule.startDate);
  while (!matchesPattern(schedule, day)) day = shiftDate(day, 1);

  const dates = [];
  let periodIndex = 0;
  while (dates.length < count) {
    if (periodIndex % schedule.interval === 0 && matchesPattern(schedule, day)) {
      dates.push(formatDate(day));
    }
    day = shiftDate(day, 1);
    if (startsPeriod(schedule, day)) periodIndex += 1;
  }
  return dates;
}

function listActualDates(schedule, count) {
  const nextDue = firstOccurrence(schedule, schedule.startDate);
  return listUpcomingDates({ ...schedule, nextDue }, count);
}

function assertMatchesReferences(schedule, count) {
  const expectedDates = listReferenceDates(schedule, count);
  const rule = parseRruleText(`${formatRruleText(schedule, expectedDates[0])};COUNT=${count}`);
  const actualDates = listActualDates(schedule, count);

  assert.deepEqual(actualDates, expectedDates, JSON.stringify(schedule));
  assert.deepEqual(actualDates, rule.all().map(formatDate), JSON.stringify(schedule));
}

// Start dates cover the years before the epoch, the leap year 2000 and the common year 2100.
const scheduleArbitrary = fc.record({
  repeat: fc.constantFrom('daily', 'weekly', 'monthly'),
  interval: fc.constantFrom(...INTERVALS),
  weekdays: fc.constantFrom(...WEEKDAY_SETS),
  monthDay: fc.constantFrom(...MONTH_DAYS),
  startDate: fc.nat(50_000).map((dayCount) => formatDate(shiftDate('1965-01-01', dayCount))),
});

test('every weekday set and interval matches the day-by-day reference and rrule', () => {
  for (const [setIndex, weekdays] of WEEKDAY_SETS.entries()) {
    for (const interval of INTERVALS) {
      const startDate = formatDate(shiftDate('2027-12-01', setIndex + interval));
      assertMatchesReferences({ repeat: 'weekly', weekdays, interval, startDate }, 16);
    }
  }
});

test('every month day and interval matches the day-by-day reference and rrule', () => {
  for (const monthDay of MONTH_DAYS) {
    for (const interval of INTERVALS) {
      for (const startDate of ['2027-01-30', '2028-02-29']) {
        assertMatchesReferences({ repeat: 'monthly', monthDay, interval, startDate }, 14);
      }
    }
  }
});

test('random schedules match the day-by-day reference and rrule', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => assertMatchesReferences(schedule, 20)),
    PROPERTY_OPTIONS,
  );
});

function checkOnRandomDates(check) {
  fc.assert(
    fc.property(scheduleArbitrary, fc.nat(29), fc.nat(40), (schedule, index, dayCount) => {
      const dates = listReferenceDates(schedule, 30);
      const chore = { ...schedule, status: 'active', nextDue: dates[0] };
      check({ chore, dates, date: formatDate(shiftDate(dates[index], -dayCount)) });
    }),
    PROPERTY_OPTIONS,
  );
}

test('firstOccurrence is the earliest reference date on or after any date', () => {
  checkOnRandomDates(({ chore, dates, date }) => {
    const expectedDate = dates.find((candidate) => candidate >= date);
    assert.equal(firstOccurrence(chore, date), expectedDate);
  });
});

test('countOccurrencesThrough counts the reference dates', () => {
  checkOnRandomDates(({ chore, dates, date }) => {
    const expectedCount = dates.filter((candidate) => candidate <= date).length;
    assert.equal(countOccurrencesThrough(chore, date), expectedCount);
  });
});

test('planCatchUp skips every reference date up to today but the latest', () => {
  checkOnRandomDates(({ chore, dates, date }) => {
    const skippedDates = dates.filter((candidate) => candidate <= date);
    const nextDue = skippedDates.pop();
    const expectedPlan = {
      skippedCount: skippedDates.length,
      throughDate: skippedDates.at(-1),
      nextDue,
    };
    assert.deepEqual(planCatchUp(chore, date), skippedDates.length > 0 ? expectedPlan : null);
  });
});
