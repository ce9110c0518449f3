import { normalizeLine, validateDisplayName } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DisplayNameField } from '../../household/index.js';
import { selectUser, useSyncEngine } from '../../sync/index.js';
import SingleFieldSheet from './SingleFieldSheet.jsx';

export default function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  return (
    <SingleFieldSheet
      title={t('settings.displayNameTitle')}
      name="displayName"
      value={useSelector(selectUser).displayName}
      validateValue={validateDisplayName}
      renderField={(control, submitForm) => (
        <DisplayNameField control={control} onSubmitEditing={submitForm} />
      )}
      onSave={({ displayName }) =>
        engine.updateSettings({ displayName: normalizeLine(displayName) })
      }
      onClose={onClose}
    />
  );
}
