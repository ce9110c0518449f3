import {
  createDefaultFields,
  getMonthDay,
  getWeekday,
  isCalendarDate,
  normalizeChoreFields,
  scheduleEditedChore,
  scheduleNewChore,
  validateChoreFields,
} from '@twomugs/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';

/** The chore that saving would produce, or null while its schedule is invalid. */
function previewChore(values, { originalChore, storedChore, today }) {
  const { title, notes, ...scheduleErrors } = validateChoreFields(values);
  if (Object.values(scheduleErrors).some(Boolean)) return null;

  const fields = normalizeChoreFields(values);
  if (!storedChore) return { ...fields, ...scheduleNewChore(fields) };
  const isStartDateEdited = fields.startDate !== originalChore.startDate;
  return {
    ...storedChore,
    ...fields,
    ...scheduleEditedChore(storedChore, { fields, isStartDateEdited, today }),
  };
}

/**
 * The editor's form. `originalChore` is the chore when the editor opened and `storedChore` is its
 * current state; both are absent for a new chore.
 */
export function useChoreForm({ originalChore, storedChore, today }) {
  const form = useValidatedForm(
    originalChore ? normalizeChoreFields(originalChore) : createDefaultFields(today),
    validateChoreFields,
  );
  const { control, setValue } = form;
  const values = useWatch({ control });
  const { repeat, startDate } = values;

  // The weekday or month day follows the first due date until the user has chosen one.
  const [customizedRepeats, setCustomizedRepeats] = useState({ [originalChore?.repeat]: true });
  useEffect(() => {
    if (customizedRepeats[repeat] || !isCalendarDate(startDate)) return;
    if (repeat === 'weekly') setValue('weekdays', [getWeekday(startDate)]);
    if (repeat === 'monthly') setValue('monthDay', getMonthDay(startDate));
  }, [customizedRepeats, repeat, startDate, setValue]);

  function setField(name, value) {
    if (name === 'weekdays' || name === 'monthDay')
      setCustomizedRepeats({ ...customizedRepeats, [repeat]: true });
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  return {
    form,
    values,
    setField,
    preview: previewChore(values, { originalChore, storedChore, today }),
  };
}
