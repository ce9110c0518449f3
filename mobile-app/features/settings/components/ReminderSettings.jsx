import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '../../../shared/components/Notice.jsx';
import ToggleSwitch from '../../../shared/components/ToggleSwitch.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useServices } from '../../../shared/hooks/useServices.js';
import { selectPushStatus } from '../../reminders/index.js';
import { selectUser, useSyncEngine } from '../../sync/index.js';
import DigestTimeSheet from './DigestTimeSheet.jsx';
import SettingsGroup from './SettingsGroup.jsx';
import SettingsRow from './SettingsRow.jsx';

export default function ReminderSettings() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { formatTime } = useFormatters();
  const engine = useSyncEngine();
  const { remindersOn, digestTime } = useSelector(selectUser);
  const pushStatus = useSelector(selectPushStatus);
  const isBlocked = remindersOn && pushStatus !== null && pushStatus !== 'granted';
  const settingsLink = {
    label: t('settings.openSystemSettings'),
    onPress: push.openSystemSettings,
  };

  return (
    <>
      <SettingsGroup title={t('settings.notifications')}>
        <SettingsRow
          icon={Bell}
          label={t('settings.reminders')}
          value={t('settings.remindersHelp')}
          control={
            <ToggleSwitch
              label={t('settings.reminders')}
              isOn={remindersOn}
              onChange={(isOn) => engine.updateSettings({ remindersOn: isOn })}
            />
          }
        />
        <SettingsRow
          icon={Clock}
          label={t('settings.digestTime')}
          value={formatTime(digestTime)}
          sheet={DigestTimeSheet}
        />
      </SettingsGroup>
      {isBlocked && (
        <Notice
          icon={BellOff}
          message={t(`settings.pushStatus.${pushStatus}`)}
          action={pushStatus === 'denied' ? settingsLink : null}
        />
      )}
    </>
  );
}
