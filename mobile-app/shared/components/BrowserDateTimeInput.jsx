import { useState } from 'react';

import { useAppearance } from '../theme/appearance.jsx';
import { SPACE, TEXT_STYLES } from '../theme/tokens.js';
import InputFrame from './InputFrame.jsx';

export default function BrowserDateTimeInput({
  mode,
  label,
  value,
  hasError,
  accessory,
  onChange,
  onBlur,
}) {
  const { colors, scheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);

  // A half-typed input is reported as "", which fails validation, and an empty one as null.
  function reportValue({ target }) {
    const inputValue = target.value || (target.validity.badInput ? '' : null);
    if (inputValue !== value) onChange(inputValue);
  }

  function handleBlur(event) {
    setIsFocused(false);
    reportValue(event);
    onBlur();
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        onChange={reportValue}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{ ...INPUT_STYLE, color: colors.text, colorScheme: scheme }}
      />
      {accessory}
    </InputFrame>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  padding: `14px ${SPACE.md}px`,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
};
