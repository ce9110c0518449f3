import { addDays } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import DateTimeField from '../../../shared/components/DateTimeField.jsx';
import OptionGroup from '../../../shared/components/OptionGroup.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { HomeTimeNotice } from '../../household/index.js';

export default function DueFields({ control, values, setField, today }) {
  const { t } = useTranslation();
  const shortcuts = [
    { value: today, label: t('common.today') },
    { value: addDays(today, 1), label: t('common.tomorrow') },
  ];

  return (
    <Surface>
      <DateTimeField control={control} name="startDate" mode="date" label={t('chores.startDate')}>
        <OptionGroup
          label={t('chores.dateShortcuts')}
          options={shortcuts}
          value={values.startDate}
          onChange={(date) => setField('startDate', date)}
        />
      </DateTimeField>
      <DateTimeField
        control={control}
        name="dueTime"
        mode="time"
        label={t('chores.dueTime')}
        help={values.dueTime ? null : t('chores.dueTimeHelp')}
        placeholder={t('chores.anyTime')}
        clearLabel={t('chores.clearTime')}
      />
      <HomeTimeNotice />
    </Surface>
  );
}
