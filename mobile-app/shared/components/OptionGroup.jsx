import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../theme/tokens.js';
import OptionChip from './OptionChip.jsx';

/** @param {{ options: Array<{ value: any, label: string, disabled?: boolean }> }} props */
export default function OptionGroup({ label, options, columnCount, value, onChange }) {
  const minWidth = columnCount ? `${90 / columnCount}%` : MIN_TARGET_SIZE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionChip
          key={option.value}
          label={option.label}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={{ minWidth }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
