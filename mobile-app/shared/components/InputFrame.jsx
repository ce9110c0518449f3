import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { RADIUS } from '../theme/tokens.js';

/** The inset box around a text, date or time input. */
export default function InputFrame({ isFocused, hasError, children }) {
  const colors = useColors();
  const activeColor = hasError ? colors.danger : colors.brand;
  const colorStyle = {
    backgroundColor: colors.inset,
    borderColor: isFocused || hasError ? activeColor : colors.outline,
    boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
  };
  return <View style={[styles.frame, colorStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
