import { validateDisplayName, validateInviteCode } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import FormSheet from '../../../shared/components/FormSheet.jsx';
import TextField from '../../../shared/components/TextField.jsx';
import { useServices } from '../../../shared/hooks/useServices.js';
import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';
import DisplayNameField from './DisplayNameField.jsx';

/** On success the household changes, which replaces the screen that shows this sheet. */
export default function JoinHouseholdSheet({ displayName, help, onClose }) {
  const { t } = useTranslation();
  const { household } = useServices();
  const form = useValidatedForm({ code: '', displayName }, (values) => ({
    code: validateInviteCode(values.code),
    displayName: validateDisplayName(values.displayName),
  }));

  return (
    <FormSheet
      title={t('household.join')}
      form={form}
      submitLabel={t('household.joinSubmit')}
      onSubmit={household.joinHousehold}
      onClose={onClose}
      renderFields={(submitForm) => (
        <>
          <TextField
            control={form.control}
            name="code"
            label={t('household.inviteCode')}
            help={help}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <DisplayNameField control={form.control} onSubmitEditing={submitForm} />
        </>
      )}
    />
  );
}
