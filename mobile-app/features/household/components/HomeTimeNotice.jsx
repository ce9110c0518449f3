import { getZonedTime, hasSameUtcOffset, isTimeZone } from '@twomugs/domain';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import IconLabel from '../../../shared/components/IconLabel.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useHouseholdClock } from '../hooks/useHouseholdClock.js';

/** Shown only while this phone's clock differs from the household's. */
export default function HomeTimeNotice() {
  const { t } = useTranslation();
  const { now, timeZone } = useHouseholdClock();
  const { deviceTimeZone, formatTime } = useFormatters();
  if (isTimeZone(deviceTimeZone) && hasSameUtcOffset(now, timeZone, deviceTimeZone)) return null;

  const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
  const text = t('household.homeTime', { city, time: formatTime(getZonedTime(now, timeZone)) });
  return <IconLabel icon={Globe} color="info" text={text} />;
}
