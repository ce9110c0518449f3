import { addDays, getYear } from '@twomugs/domain';

const REFERENCE_SUNDAY = '2023-01-01';

/**
 * Formats calendar dates and clock times for a locale. They are already household time, so they
 * are formatted as UTC, which keeps the device's zone out.
 *
 * @param {{ locale: string, uses24hourClock: boolean | null }} settings Null follows the locale.
 */
export function createFormatters({ locale, uses24hourClock }) {
  // Each Intl call crosses into native code on a phone, and a list repeats the same few values.
  function createCachedFormatter(options) {
    const cache = new Map();
    let intlFormat;
    return (isoText) => {
      intlFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      if (!cache.has(isoText)) cache.set(isoText, intlFormat.format(new Date(isoText)));
      return cache.get(isoText);
    };
  }

  const dayOptions = { weekday: 'short', day: 'numeric', month: 'short' };
  const formatWithoutYear = createCachedFormatter(dayOptions);
  const formatFullDate = createCachedFormatter({ ...dayOptions, year: 'numeric' });
  const formatHourAndMinute = createCachedFormatter({
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });
  const weekdayFormatters = {
    short: createCachedFormatter({ weekday: 'short' }),
    long: createCachedFormatter({ weekday: 'long' }),
  };

  return {
    uses24hourClock,
    formatFullDate,
    formatLongDate: createCachedFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonthDay: createCachedFormatter({ day: 'numeric', month: 'short' }),
    formatTime: (time) => formatHourAndMinute(`${REFERENCE_SUNDAY}T${time}:00Z`),
    formatWeekday: (weekday, width) => weekdayFormatters[width](addDays(REFERENCE_SUNDAY, weekday)),

    /** Includes the year unless it is that of `today`. */
    formatDate: (date, today) =>
      getYear(date) === getYear(today) ? formatWithoutYear(date) : formatFullDate(date),
  };
}
