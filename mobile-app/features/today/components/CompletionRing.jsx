import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import Touchable from '../../../shared/components/Touchable.jsx';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS } from '../../../shared/theme/tokens.js';

export default function CompletionRing({ label, isChecked, isOverdue, onPress }) {
  const colors = useColors();
  const ringStyle = isChecked
    ? { borderColor: colors.success, backgroundColor: colors.success }
    : { borderColor: isOverdue ? colors.danger : colors.outline };

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, ringStyle]}>
        {isChecked && <AppIcon icon={Check} color="onFill" size={16} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 54,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
