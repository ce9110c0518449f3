import { StyleSheet } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../theme/tokens.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

export default function OptionChip({
  label,
  spokenLabel = label,
  role = 'radio',
  isSelected,
  disabled,
  onPress,
  style,
}) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: isSelected ? colors.brand : colors.card,
    borderColor: isSelected ? colors.brand : colors.divider,
  };

  return (
    <Touchable
      role={role}
      label={spokenLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, colorStyle, disabled && styles.disabled, style]}
    >
      <AppText variant="label" color={isSelected ? 'onFill' : 'textSecondary'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.45 },
});
