import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';

export default function SettingsGroup({ title, children }) {
  const dividerStyle = { borderTopWidth: 1, borderColor: useColors().divider };
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" color="textSecondary" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <Surface style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginTop: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
  rows: { gap: 0, paddingVertical: SPACE.xs },
});
