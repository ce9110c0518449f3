import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { RADIUS, SPACE } from '../theme/tokens.js';
import Surface from './Surface.jsx';

const TITLE_WIDTHS = ['70%', '45%', '80%', '55%'];

export default function LoadingRows() {
  const { t } = useTranslation();
  const shapeStyle = { backgroundColor: useColors().divider, borderRadius: RADIUS.pill };

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {TITLE_WIDTHS.map((width) => (
        <Surface key={width} variant="row">
          <View style={[shapeStyle, styles.ring]} />
          <View style={styles.lines}>
            <View style={[shapeStyle, styles.line, { width }]} />
            <View style={[shapeStyle, styles.line]} />
          </View>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm, paddingTop: SPACE.md },
  ring: { width: 24, height: 24 },
  lines: { flex: 1, gap: SPACE.sm, paddingVertical: SPACE.xs },
  line: { width: '30%', height: 12 },
});
