import { isRepeating, MAX_MONTH_DAY, REPEAT_OPTIONS, WEEKDAYS_FROM_MONDAY } from '@twomugs/domain';
import { useFormState } from 'react-hook-form';

import Surface from '../../../shared/components/Surface.jsx';
import { useWording } from '../hooks/useWording.js';
import DayGrid from './DayGrid.jsx';
import IntervalStepper from './IntervalStepper.jsx';
import OptionField from './OptionField.jsx';

const MONTH_DAYS = Array.from({ length: MAX_MONTH_DAY }, (_, index) => index + 1);

const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item].sort();

export default function RepeatFields({ control, values, setField, children }) {
  const { t, formatters } = useWording();
  const { errors } = useFormState({ control });
  const { repeat, interval, weekdays, monthDay } = values;

  const toWeekdayCell = (weekday) => ({
    label: formatters.formatWeekday(weekday, 'short'),
    spokenLabel: formatters.formatWeekday(weekday, 'long'),
    isSelected: weekdays.includes(weekday),
    onPress: () => setField('weekdays', toggleItem(weekdays, weekday)),
  });
  const toMonthDayCell = (day) => ({
    label: String(day),
    isSelected: day === monthDay,
    onPress: () => setField('monthDay', day),
  });

  return (
    <Surface>
      <OptionField
        label={t('chores.repeat')}
        options={REPEAT_OPTIONS.map((value) => ({
          value,
          label: t(`chores.repeatOption.${value}`),
        }))}
        value={repeat}
        onChange={(value) => setField('repeat', value)}
      />
      {isRepeating(values) && (
        <IntervalStepper
          repeat={repeat}
          interval={interval}
          onChange={(value) => setField('interval', value)}
        />
      )}
      {repeat === 'weekly' && (
        <DayGrid
          label={t('chores.weekdays')}
          error={errors.weekdays?.message}
          cellRole="checkbox"
          cells={WEEKDAYS_FROM_MONDAY.map(toWeekdayCell)}
        />
      )}
      {repeat === 'monthly' && (
        <DayGrid
          label={t('chores.dayOfMonth')}
          error={errors.monthDay?.message}
          cellRole="radio"
          cells={MONTH_DAYS.map(toMonthDayCell)}
        />
      )}
      {children}
    </Surface>
  );
}
