import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOffline, selectPendingChanges } from '../../sync/index.js';
import { useSignOut } from '../hooks/useSignOut.js';
import DeleteAccountSheet from './DeleteAccountSheet.jsx';
import LeaveHouseholdSheet from './LeaveHouseholdSheet.jsx';
import SettingsGroup from './SettingsGroup.jsx';
import SettingsRow from './SettingsRow.jsx';
import SignOutSheet from './SignOutSheet.jsx';

export default function AccountSettings() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasPendingChanges = useSelector(selectPendingChanges).length > 0;
  const needsConfirmation = useSelector(selectIsOffline) || hasPendingChanges;

  return (
    <>
      <SettingsGroup title={t('settings.account')}>
        <SettingsRow
          icon={LogOut}
          label={t('settings.signOut')}
          value={signOut.isPending && t('settings.signingOut')}
          sheet={needsConfirmation ? SignOutSheet : null}
          onPress={signOut.run}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={DoorOpen}
          tone="danger"
          label={t('settings.leave')}
          sheet={LeaveHouseholdSheet}
        />
        <SettingsRow
          icon={Trash}
          tone="danger"
          label={t('settings.delete')}
          sheet={DeleteAccountSheet}
        />
      </SettingsGroup>
    </>
  );
}
