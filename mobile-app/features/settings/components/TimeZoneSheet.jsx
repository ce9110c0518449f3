import { getZonedTime, isTimeZone } from '@twomugs/domain';
import Check from 'lucide-react-native/icons/check';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import TextField from '../../../shared/components/TextField.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { useHouseholdClock } from '../../household/index.js';
import { formatZoneName, searchTimeZones } from '../searchTimeZones.js';

export default function TimeZoneSheet({ onClose }) {
  const { t } = useTranslation();
  const { household } = useServices();
  const { deviceTimeZone, formatTime } = useFormatters();
  const { now, timeZone: currentZone } = useHouseholdClock();
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim();
  const zones = query
    ? searchTimeZones(query)
    : [...new Set([currentZone, deviceTimeZone])].filter(isTimeZone);

  const request = useRequest(async (timezone) => {
    await household.updateHousehold({ timezone });
    onClose();
  });

  function renderZone(zone) {
    const time = formatTime(getZonedTime(now, zone));
    const detail =
      zone === deviceTimeZone
        ? t('settings.deviceZoneTime', { time })
        : t('settings.zoneTime', { time });
    return (
      <Surface
        key={zone}
        variant="row"
        label={`${formatZoneName(zone)}, ${detail}`}
        disabled={request.isPending}
        onPress={() => request.run(zone)}
      >
        <TextPair
          title={formatZoneName(zone)}
          titleColor={request.isPending ? 'textFaint' : 'text'}
          detail={detail}
        />
        {zone === currentZone && <AppIcon icon={Check} color="brand" />}
      </Surface>
    );
  }

  return (
    <Sheet title={t('settings.timeZone')} onClose={onClose}>
      <TextField
        control={control}
        name="query"
        label={t('settings.zoneSearch')}
        help={t('settings.zoneHelp')}
        autoCorrect={false}
        returnKeyType="search"
      />
      <RequestError error={request.error} />
      {zones.map(renderZone)}
      {zones.length === 0 && <AppText color="textSecondary">{t('settings.zoneNotFound')}</AppText>}
    </Sheet>
  );
}
