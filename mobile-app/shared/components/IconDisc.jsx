import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { RADIUS } from '../theme/tokens.js';
import AppIcon from './AppIcon.jsx';

export default function IconDisc({ icon, tone = 'brand', size = 36 }) {
  const colors = useColors();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <AppIcon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
