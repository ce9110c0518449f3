import { MAX_DISPLAY_NAME_LENGTH } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import TextField from '../../../shared/components/TextField.jsx';

export default function DisplayNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      name="displayName"
      label={t('household.displayName')}
      help={t('household.displayNameHelp')}
      lengthLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      returnKeyType="done"
    />
  );
}
