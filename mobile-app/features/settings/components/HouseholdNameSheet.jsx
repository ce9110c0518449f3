import { validateHouseholdName } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../../shared/hooks/useServices.js';
import { HouseholdNameField } from '../../household/index.js';
import { selectHousehold } from '../../sync/index.js';
import SingleFieldSheet from './SingleFieldSheet.jsx';

export default function HouseholdNameSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <SingleFieldSheet
      title={t('settings.householdNameTitle')}
      name="name"
      value={useSelector(selectHousehold).name}
      validateValue={validateHouseholdName}
      renderField={(control, submitForm) => (
        <HouseholdNameField control={control} returnKeyType="done" onSubmitEditing={submitForm} />
      )}
      onSave={useServices().household.updateHousehold}
      onClose={onClose}
    />
  );
}
