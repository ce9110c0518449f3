import { StyleSheet, Text } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { TEXT_STYLES } from '../theme/tokens.js';

/** `color` names a theme color. `headingLevel` makes the text a heading for screen readers. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  headingLevel,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles[variant],
        isCentered ? styles.centered : styles.leftAligned,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Keeps a right-to-left title beside its checkbox in this left-to-right layout.
  leftAligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
