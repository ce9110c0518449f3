import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';

/** A title over a line of detail, filling the middle of a row. */
export default function TextPair({ title, detail, titleColor, titleVariant = 'bodyStrong' }) {
  return (
    <View style={styles.column}>
      <AppText variant={titleVariant} color={titleColor}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
