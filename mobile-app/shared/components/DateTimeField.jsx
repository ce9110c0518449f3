import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import BrowserDateTimeInput from './BrowserDateTimeInput.jsx';
import IconButton from './IconButton.jsx';
import LabeledField from './LabeledField.jsx';
import NativeDateTimeInput from './NativeDateTimeInput.jsx';

const DateTimeInput = Platform.OS === 'web' ? BrowserDateTimeInput : NativeDateTimeInput;

/** A `date` (`YYYY-MM-DD`) or `time` (`HH:mm`) bound to a form. `clearLabel` makes it optional. */
export default function DateTimeField({
  control,
  name,
  mode,
  label,
  help,
  placeholder,
  clearLabel,
  children,
}) {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isClearable = Boolean(clearLabel) && value !== null;

  return (
    <LabeledField label={label} help={help} error={error?.message}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={value}
        placeholder={placeholder}
        hasError={Boolean(error)}
        onChange={onChange}
        onBlur={onBlur}
        accessory={
          isClearable && <IconButton icon={X} label={clearLabel} onPress={() => onChange(null)} />
        }
      />
      {children}
    </LabeledField>
  );
}
