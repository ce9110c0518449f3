import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import * as fc from 'fast-check';

import { getZonedDate } from './householdTime.js';
import { isTimeZone } from './timeZoneNames.js';

const DEVICE_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Kiritimati',
];

const CONVERSIONS = [
  ['a half-hour offset', 'Asia/Kolkata', '2027-01-11 19:00', '2027-01-11T13:30Z'],
  ['a negative half-hour offset', 'America/St_Johns', '2027-01-11 19:00', '2027-01-11T22:30Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-11 00:00', '2027-01-10T18:15Z'],
  ['a skipped time', 'Europe/Berlin', '2027-03-28 02:30', '2027-03-28T01:30Z'],
  ['a repeated time', 'Europe/Berlin', '2027-10-31 02:30', '2027-10-31T00:30Z'],
  ['a time after the change', 'Europe/Berlin', '2027-10-31 03:00', '2027-10-31T02:00Z'],
  ['a skipped time', 'America/New_York', '2027-03-14 02:30', '2027-03-14T07:30Z'],
  ['a repeated time', 'America/New_York', '2027-11-07 01:30', '2027-11-07T05:30Z'],
  ['a skipped time', 'Australia/Sydney', '2027-10-03 02:30', '2027-10-02T16:30Z'],
  ['a repeated time', 'Australia/Sydney', '2027-04-04 02:30', '2027-04-03T15:30Z'],
  ['a half-hour gap', 'Australia/Lord_Howe', '2027-10-03 02:15', '2027-10-02T15:45Z'],
  ['a skipped midnight', 'America/Santiago', '2027-09-05 00:00', '2027-09-05T04:00Z'],
  ['a repeated last hour', 'America/Santiago', '2027-04-03 23:30', '2027-04-04T02:30Z'],
  ['a repeated midnight', 'America/Havana', '2027-11-07 00:00', '2027-11-07T04:00Z'],
];
const HOUSEHOLD_ZONES = [...new Set(CONVERSIONS.map(([, timeZone]) => timeZone))];

for (const deviceZone of DEVICE_ZONES) {
  describe(`on a device in ${deviceZone}`, () => {
    let householdTime;

    before(async () => {
      process.env.TZ = deviceZone;
      // The query string loads a new module instance, whose offset cache is empty.
      householdTime = await import(`./householdTime.js?deviceZone=${deviceZone}`);
    });

    for (const [description, timeZone, wallClock, expectedInstant] of CONVERSIONS) {
      test(`toTimestamp resolves ${description} in ${timeZone}`, () => {
        const [date, time] = wallClock.split(' ');
        assert.equal(householdTime.toTimestamp(date, time, timeZone), Date.parse(expectedInstant));
      });
    }

    test('the wall clock matches Intl around every clock change', () => {
      const instantArbitrary = fc
        .tuple(fc.constantFrom(...CONVERSIONS), fc.integer({ min: -900, max: 900 }))
        .map(([conversion, minutes]) => Date.parse(conversion.at(-1)) + minutes * 60_000);

      fc.assert(
        fc.property(instantArbitrary, fc.constantFrom(...HOUSEHOLD_ZONES), (instant, timeZone) => {
          const date = householdTime.getZonedDate(instant, timeZone);
          const time = householdTime.getZonedTime(instant, timeZone);
          const expected = new Date(instant).toLocaleString('sv-SE', { timeZone });
          assert.equal(`${date} ${time}:00`, expected);
        }),
        { seed: 20270328, numRuns: 600 },
      );
    });
  });
}

test('isTimeZone accepts IANA names, old spellings included', () => {
  const names = ['UTC', 'Asia/Kolkata', 'Asia/Calcutta', 'Europe/Kyiv', 'Etc/GMT+5'];
  assert.deepEqual(names.filter(isTimeZone), names);
});

test('isTimeZone rejects everything else', () => {
  assert.deepEqual([undefined, null, '', '+02:00', 'Mars/Olympus', 7].filter(isTimeZone), []);
});

test('a missing zone throws instead of meaning the device zone', () => {
  assert.throws(() => getZonedDate(new Date(0), undefined), /timeZone must be an IANA name/);
});
