import { createFormatters } from './createFormatters.js';

test.each([
  ['en-US', true, /^19:05$/],
  ['en-GB', false, /^7:05\spm$/],
  ['en-US', null, /^7:05\sPM$/],
])('%s with uses24hourClock %s formats 19:05 as %s', (locale, uses24hourClock, expected) => {
  expect(createFormatters({ locale, uses24hourClock }).formatTime('19:05')).toMatch(expected);
});

test('a date shows its year only when that differs from the current one', () => {
  const { formatDate } = createFormatters({ locale: 'en-US', uses24hourClock: null });
  expect(formatDate('2027-12-31', '2027-01-11')).toBe('Fri, Dec 31');
  expect(formatDate('2028-01-01', '2027-01-11')).toBe('Sat, Jan 1, 2028');
});
