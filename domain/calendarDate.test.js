import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromDayNumber, getWeekday, isCalendarDate, toDayNumber } from './calendarDate.js';
import { MAX_YEAR, MIN_YEAR } from './limits.js';

const DAY_MS = 86_400_000;

test('every supported date agrees with Date in UTC', () => {
  for (let time = Date.UTC(MIN_YEAR, 0); time < Date.UTC(MAX_YEAR + 1, 0); time += DAY_MS) {
    const date = new Date(time).toISOString().slice(0, 10);
    assert.equal(toDayNumber(date), time / DAY_MS);
    assert.equal(fromDayNumber(time / DAY_MS), date);
    assert.equal(getWeekday(date), new Date(time).getUTCDay());
  }
});

test('isCalendarDate rejects days that do not exist, and other formats', () => {
  const values = ['2100-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-1-1', '', null];
  assert.deepEqual(values.filter(isCalendarDate), []);
});
