import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmSheet from '../../../shared/components/ConfirmSheet.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import PasswordField from '../../../shared/components/PasswordField.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';
import { selectAccount, validatePassword } from '../../auth/index.js';
import { selectPartner } from '../../household/index.js';
import { useDeleteAccount } from '../hooks/useDeleteAccount.js';
import LostChangesNotice from './LostChangesNotice.jsx';

export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { auth, socialProviders } = useServices();
  const { providerIds } = useSelector(selectAccount);
  const partner = useSelector(selectPartner);
  const deleteAccount = useDeleteAccount();

  // A linked provider is preferred to the password, because its access has to be revoked.
  const provider = socialProviders.find(({ id }) => providerIds.includes(id));
  const { control, handleSubmit } = useValidatedForm({ password: '' }, ({ password }) => ({
    password: provider ? null : validatePassword(password),
  }));

  const request = useRequest(async ({ password }) => {
    const authorization = provider ? await provider.authorize() : { password };
    if (!authorization) return;
    await auth.reauthenticate(authorization);
    await authorization.revokeAccess?.();
    await deleteAccount();
  });
  const submitForm = handleSubmit((values) => request.run(values));

  return (
    <ConfirmSheet
      title={t('settings.deleteTitle')}
      message={
        partner ? t('settings.deletePaired', { name: partner.name }) : t('settings.deleteSolo')
      }
      confirmLabel={t('settings.deleteConfirm')}
      isBusy={request.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <LostChangesNotice />
      {provider ? (
        <Notice message={t('settings.confirmWithProvider', { name: provider.name })} />
      ) : (
        <PasswordField control={control} help={t('settings.confirmWithPassword')} />
      )}
      <RequestError error={request.error} />
    </ConfirmSheet>
  );
}
