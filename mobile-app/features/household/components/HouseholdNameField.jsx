import { MAX_HOUSEHOLD_NAME_LENGTH } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import TextField from '../../../shared/components/TextField.jsx';

export default function HouseholdNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      name="name"
      label={t('household.name')}
      placeholder={t('household.defaultName')}
      lengthLimit={MAX_HOUSEHOLD_NAME_LENGTH}
      autoCapitalize="words"
    />
  );
}
