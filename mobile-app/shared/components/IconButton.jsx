import { StyleSheet } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens.js';
import AppIcon from './AppIcon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, isTinted, ...props }) {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        isTinted && { backgroundColor: colors.brandTint },
        props.disabled && styles.disabled,
      ]}
    >
      <AppIcon icon={icon} color={isTinted ? 'brand' : 'textSecondary'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.4 },
});
