import { useTranslation } from 'react-i18next';

import { useFormatters } from '../shared/format/formatters.jsx';
import { useRequest } from '../shared/hooks/useRequest.js';
import { useServices } from '../shared/hooks/useServices.js';
import { describeError } from '../shared/services/errorReasons.js';
import ProblemScreen from './ProblemScreen.jsx';

/** No due date can be computed in a zone that this phone's database lacks. */
export default function UnknownZoneScreen({ timeZone }) {
  const { t } = useTranslation();
  const { household } = useServices();
  const { deviceTimeZone } = useFormatters();
  const { run, isPending, error } = useRequest(() =>
    household.updateHousehold({ timezone: deviceTimeZone }),
  );

  return (
    <ProblemScreen
      title={t('household.unknownZone', { timeZone })}
      message={error ? describeError(error, t) : t('household.unknownZoneHelp')}
      action={{
        label: t('household.useZone', { timeZone: deviceTimeZone }),
        isBusy: isPending,
        onPress: run,
      }}
    />
  );
}
