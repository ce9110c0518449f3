import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { SPACE, TEXT_STYLES } from '../theme/tokens.js';
import InputFrame from './InputFrame.jsx';
import LabeledField from './LabeledField.jsx';

/** A text input bound to a form. `lengthLimit` shows a counter, but never truncates the text. */
export default function TextField({
  control,
  name,
  label,
  help,
  lengthLimit,
  accessory,
  ...inputProps
}) {
  const colors = useColors();
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    // An empty field is checked on submit; an error now would move the control being pressed.
    if (value !== '') onBlur();
  }

  return (
    <LabeledField
      label={label}
      help={help}
      error={error?.message}
      counter={lengthLimit && `${value.trim().length}/${lengthLimit}`}
    >
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textFaint}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {accessory}
      </InputFrame>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  // A line height would push the text off center on iOS. InputFrame draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 14,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
