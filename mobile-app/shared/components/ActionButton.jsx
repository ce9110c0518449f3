import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../theme/tokens.js';
import AppIcon from './AppIcon.jsx';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/**
 * @param {object} props
 * @param {'filled' | 'tinted' | 'plain'} [props.variant]
 * @param {'brand' | 'danger' | 'success' | 'info'} [props.tone]
 * @param {string} [props.spokenLabel] Replaces `label` for screen readers, and must contain it.
 */
export default function ActionButton({
  label,
  spokenLabel = label,
  icon,
  variant = 'filled',
  tone = 'brand',
  isCompact,
  isBusy,
  disabled,
  onPress,
  style,
}) {
  const colors = useColors();
  const background = { filled: tone, tinted: `${tone}Tint`, plain: 'transparent' }[variant];
  const foreground = variant === 'filled' ? 'onFill' : tone;

  return (
    <Touchable
      label={spokenLabel}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        disabled && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <AppIcon icon={icon} color={foreground} size={isCompact ? 16 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.md },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
