import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { RADIUS, SPACE } from '../theme/tokens.js';
import AppText from './AppText.jsx';

export default function Badge({ tone, text }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="caption" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
});
