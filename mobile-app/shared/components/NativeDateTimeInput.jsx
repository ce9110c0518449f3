import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useFormatters } from '../format/formatters.jsx';
import { useAppearance } from '../theme/appearance.jsx';
import { SPACE } from '../theme/tokens.js';
import AppIcon from './AppIcon.jsx';
import AppText from './AppText.jsx';
import InputFrame from './InputFrame.jsx';
import Touchable from './Touchable.jsx';

const INITIAL_TIME = '18:00';

// The pickers run in UTC: Hermes keeps the zone that the app started in, and they do not.
const PICKER_MODES = {
  date: {
    icon: Calendar,
    toDate: (date) => new Date(`${date}T12:00:00Z`),
    fromDate: (date) => date.toISOString().slice(0, 10),
  },
  time: {
    icon: Clock,
    toDate: (time) => new Date(`2026-01-15T${time}:00Z`),
    fromDate: (date) => date.toISOString().slice(11, 16),
  },
};

export default function NativeDateTimeInput({
  mode,
  label,
  value,
  placeholder,
  hasError,
  accessory,
  onChange,
}) {
  const { colors, scheme } = useAppearance();
  const { formatFullDate, formatTime, uses24hourClock } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  const { icon, toDate, fromDate } = PICKER_MODES[mode];
  const formatValue = mode === 'date' ? formatFullDate : formatTime;
  const text = value ? formatValue(value) : placeholder;
  const isInlinePickerShown = isExpanded && Boolean(value);
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: toDate(value ?? INITIAL_TIME),
    onValueChange: (event, date) => onChange(fromDate(date)),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24hourClock });
      return;
    }
    // The iOS wheel reports only a change, so the time that it opens on is set here.
    if (!value) onChange(INITIAL_TIME);
    setIsExpanded(!isInlinePickerShown);
  }

  return (
    <>
      <InputFrame isFocused={isInlinePickerShown} hasError={hasError}>
        <Touchable label={`${label}, ${text}`} onPress={handlePress} style={styles.button}>
          <AppIcon icon={icon} />
          <AppText color={value ? 'text' : 'textFaint'} style={styles.value}>
            {text}
          </AppText>
        </Touchable>
        {accessory}
      </InputFrame>
      {isInlinePickerShown && (
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.brand}
          themeVariant={scheme}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: 14 },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
