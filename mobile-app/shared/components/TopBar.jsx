import { StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN, SPACE } from '../theme/tokens.js';

/** The fixed row of controls above a pushed screen, where the keyboard cannot cover them. */
export default function TopBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
