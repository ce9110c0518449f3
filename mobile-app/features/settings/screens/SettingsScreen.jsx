import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import { selectHousehold, selectUser } from '../../sync/index.js';
import AccountSettings from '../components/AccountSettings.jsx';
import DisplayNameSheet from '../components/DisplayNameSheet.jsx';
import HouseholdNameSheet from '../components/HouseholdNameSheet.jsx';
import IdentityCard from '../components/IdentityCard.jsx';
import PartnerSettings from '../components/PartnerSettings.jsx';
import ReminderSettings from '../components/ReminderSettings.jsx';
import SettingsGroup from '../components/SettingsGroup.jsx';
import SettingsRow from '../components/SettingsRow.jsx';
import TimeZoneSheet from '../components/TimeZoneSheet.jsx';
import { formatZoneName } from '../searchTimeZones.js';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { displayName } = useSelector(selectUser);
  const { name, timezone } = useSelector(selectHousehold);

  return (
    <ScrollScreen>
      <AppText variant="display" headingLevel={1}>
        {t('settings.title')}
      </AppText>
      <IdentityCard />
      <SettingsGroup title={t('settings.home')}>
        <SettingsRow
          icon={User}
          label={t('household.displayName')}
          value={displayName}
          sheet={DisplayNameSheet}
        />
        <SettingsRow
          icon={House}
          label={t('household.name')}
          value={name}
          sheet={HouseholdNameSheet}
        />
        <SettingsRow
          icon={Globe}
          label={t('settings.timeZone')}
          value={formatZoneName(timezone)}
          sheet={TimeZoneSheet}
        />
      </SettingsGroup>
      <PartnerSettings />
      <ReminderSettings />
      <AccountSettings />
    </ScrollScreen>
  );
}
