import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens.js';

/** Shares a line between its buttons, and wraps them when they do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
