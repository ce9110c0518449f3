import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens.js';
import ActionButton from './ActionButton.jsx';
import AppText from './AppText.jsx';
import IconDisc from './IconDisc.jsx';

/** An empty, finished or failed state. `illustration` replaces the icon. */
export default function StatusPanel({ icon, tone, illustration, title, message, action }) {
  return (
    <View style={styles.panel}>
      {illustration ?? <IconDisc icon={icon} tone={tone} size={80} />}
      <AppText variant="heading" headingLevel={2} isCentered style={styles.spaced}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  spaced: { marginTop: SPACE.sm },
});
