import { validateDisplayName, validateHouseholdName } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import FormSheet from '../../../shared/components/FormSheet.jsx';
import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';
import DisplayNameField from './DisplayNameField.jsx';
import HouseholdNameField from './HouseholdNameField.jsx';

export default function CreateHouseholdSheet({ displayName, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm({ name: '', displayName }, (values) => ({
    name: validateHouseholdName(values.name),
    displayName: validateDisplayName(values.displayName),
  }));

  return (
    <FormSheet
      title={t('household.create')}
      form={form}
      submitLabel={t('household.createSubmit')}
      onSubmit={onSubmit}
      onClose={onClose}
      renderFields={(submitForm) => (
        <>
          <HouseholdNameField
            control={form.control}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <DisplayNameField control={form.control} onSubmitEditing={submitForm} />
        </>
      )}
    />
  );
}
