import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SPACE } from '../theme/tokens.js';
import AppText from './AppText.jsx';

/** A label above a control; its error or help text, and its counter, below. */
export default function LabeledField({ label, help, error, counter, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {Boolean(error || help || counter) && (
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color={error ? 'danger' : 'textFaint'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {error ?? help}
          </AppText>
          {Boolean(counter) && (
            <AppText variant="caption" color="textFaint">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  footer: { flexDirection: 'row', gap: SPACE.sm },
  message: { flex: 1 },
});
