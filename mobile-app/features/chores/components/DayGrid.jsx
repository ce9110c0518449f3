import { StyleSheet, useWindowDimensions, View } from 'react-native';

import LabeledField from '../../../shared/components/LabeledField.jsx';
import OptionChip from '../../../shared/components/OptionChip.jsx';
import { RADIUS } from '../../../shared/theme/tokens.js';

// Below this width, seven cells would each be too small to tap or too narrow for their text.
const MIN_SEVEN_COLUMN_WIDTH = 360;

/** Calendar cells. `cells` are OptionChip props; `cellRole` is `checkbox` or `radio`. */
export default function DayGrid({ label, error, cellRole, cells }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_SEVEN_COLUMN_WIDTH ? 7 : 4;
  // Rounded down, so that rounding never wraps the last cell of a row.
  const slotWidth = `${Math.floor(10_000 / columnCount) / 100}%`;

  return (
    <LabeledField label={label} error={error}>
      <View
        role={cellRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.grid}
      >
        {cells.map((cell) => (
          <View key={cell.label} style={[styles.slot, { width: slotWidth }]}>
            <OptionChip {...cell} role={cellRole} style={styles.cell} />
          </View>
        ))}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  slot: { padding: 2 },
  cell: { paddingHorizontal: 0, borderRadius: RADIUS.badge },
});
