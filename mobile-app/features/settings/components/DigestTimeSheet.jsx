import { validateClockTime } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DateTimeField from '../../../shared/components/DateTimeField.jsx';
import { selectUser, useSyncEngine } from '../../sync/index.js';
import SingleFieldSheet from './SingleFieldSheet.jsx';

export default function DigestTimeSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <SingleFieldSheet
      title={t('settings.digestTitle')}
      name="digestTime"
      value={useSelector(selectUser).digestTime}
      validateValue={validateClockTime}
      renderField={(control) => (
        <DateTimeField
          control={control}
          name="digestTime"
          mode="time"
          label={t('settings.digestTime')}
          help={t('settings.digestHelp')}
        />
      )}
      onSave={useSyncEngine().updateSettings}
      onClose={onClose}
    />
  );
}
