import { getZonedDate } from '@twomugs/domain';
import { useSelector } from 'react-redux';

import { useNow } from '../../../shared/hooks/useNow.js';
import { selectTimeZone } from '../../sync/index.js';

/** The current instant, and the zone and date of the household, updated every minute. */
export function useHouseholdClock() {
  const now = useNow();
  const timeZone = useSelector(selectTimeZone);
  return { now, timeZone, today: getZonedDate(now, timeZone) };
}
