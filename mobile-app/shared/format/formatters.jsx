import { countDaysBetween } from '@twomugs/domain';
import { getCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnForeground } from '../hooks/useOnForeground.js';
import { createFormatters } from './createFormatters.js';

const RELATIVE_DAY_KEYS = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const FormattersContext = createContext(null);

/** The result of `createFormatters`, with `formatRelativeDate` and `deviceTimeZone`. */
export const useFormatters = () => use(FormattersContext);

export function FormattersProvider({ children }) {
  const { t } = useTranslation();
  const [{ languageTag: locale }] = useLocales();
  // useCalendars is not told when the zone or the 24-hour setting changes on Android.
  const [[{ uses24hourClock, timeZone }], setCalendars] = useState(getCalendars);
  useOnForeground(() => setCalendars(getCalendars()));

  const formatters = useMemo(() => {
    const localeFormatters = createFormatters({ locale, uses24hourClock });
    function formatRelativeDate(date, today) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      return key ? t(key) : localeFormatters.formatDate(date, today);
    }
    return { ...localeFormatters, formatRelativeDate, deviceTimeZone: timeZone };
  }, [locale, uses24hourClock, timeZone, t]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
