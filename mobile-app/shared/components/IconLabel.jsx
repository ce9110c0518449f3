import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens.js';
import AppIcon from './AppIcon.jsx';
import AppText from './AppText.jsx';

/** A caption with a small icon, for a row's line of facts. */
export default function IconLabel({ icon, text, color = 'textSecondary' }) {
  return (
    <View style={styles.label}>
      <AppIcon icon={icon} color={color} size={13} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
