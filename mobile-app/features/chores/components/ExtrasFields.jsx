import { MAX_NOTES_LENGTH, REMINDER_OPTIONS, UNTIMED_REMINDER_TIME } from '@twomugs/domain';

import Surface from '../../../shared/components/Surface.jsx';
import TextField from '../../../shared/components/TextField.jsx';
import { useWording } from '../hooks/useWording.js';
import OptionField from './OptionField.jsx';

export default function ExtrasFields({ control, values, setField }) {
  const { t, formatters } = useWording();
  const usesDefaultTime = values.reminder !== 'off' && !values.dueTime;

  return (
    <Surface>
      <OptionField
        label={t('chores.reminder')}
        help={
          usesDefaultTime
            ? t('chores.untimedReminderHelp', {
                time: formatters.formatTime(UNTIMED_REMINDER_TIME),
              })
            : null
        }
        options={REMINDER_OPTIONS.map((value) => ({
          value,
          label: t(`chores.reminderOption.${value}`),
        }))}
        columnCount={2}
        value={values.reminder}
        onChange={(reminder) => setField('reminder', reminder)}
      />
      <TextField
        control={control}
        name="notes"
        label={t('chores.notes')}
        placeholder={t('chores.notesPlaceholder')}
        lengthLimit={MAX_NOTES_LENGTH}
        multiline
      />
    </Surface>
  );
}
