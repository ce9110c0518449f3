import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmSheet from '../../../shared/components/ConfirmSheet.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import { selectPendingChanges } from '../../sync/index.js';
import { useSignOut } from '../hooks/useSignOut.js';

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const count = useSelector(selectPendingChanges).length;
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      tone="brand"
      isBusy={signOut.isPending}
      onConfirm={signOut.run}
      onClose={onClose}
    >
      {count > 0 && <Notice message={t('settings.changesWillWait', { count })} />}
    </ConfirmSheet>
  );
}
