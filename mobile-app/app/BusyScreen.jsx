import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../shared/components/AppText.jsx';
import MugsMark from '../shared/components/MugsMark.jsx';
import { useColors } from '../shared/theme/appearance.jsx';
import { SPACE } from '../shared/theme/tokens.js';

export default function BusyScreen({ message }) {
  const colors = useColors();
  return (
    <View style={styles.screen}>
      <MugsMark size={120} colors={colors} />
      <AppText color="textSecondary" headingLevel={1} isCentered>
        {message}
      </AppText>
      <ActivityIndicator aria-label={message} color={colors.brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
