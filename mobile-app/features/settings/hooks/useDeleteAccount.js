import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../shared/hooks/useServices.js';
import { describeError } from '../../../shared/services/errorReasons.js';
import { selectUserId } from '../../auth/index.js';
import { setDeletingAccount } from '../settingsSlice.js';

/** Returns the function that deletes the account, for use after a fresh sign-in. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const { auth, sync, toasts } = useServices();

  return async function deleteAccount() {
    dispatch(setDeletingAccount(true));
    try {
      await auth.deleteAccount();
      await sync.eraseUser(userId);
      toasts.show({ id: 'accountDeletion', tone: 'success', message: t('settings.deleted') });
    } catch (error) {
      toasts.show({ id: 'accountDeletion', tone: 'danger', message: describeError(error, t) });
    }
    dispatch(setDeletingAccount(false));
  };
}
