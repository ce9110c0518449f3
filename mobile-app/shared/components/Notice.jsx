import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useColors } from '../theme/appearance.jsx';
import { RADIUS, SPACE } from '../theme/tokens.js';
import ActionButton from './ActionButton.jsx';
import AppIcon from './AppIcon.jsx';
import AppText from './AppText.jsx';

/** A tinted inline message. `action` is `{ label, onPress }`. */
export default function Notice({ message, tone = 'info', icon, action }) {
  const colors = useColors();
  const isError = tone === 'danger';
  useAnnouncement(message);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.notice,
        !action && styles.withoutAction,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <AppIcon icon={icon ?? (isError ? CircleAlert : Info)} color={tone} size={18} />
      <AppText variant="detail" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} variant="plain" tone={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
  },
  withoutAction: { paddingRight: SPACE.md },
  message: { flex: 1, paddingVertical: 10 },
});
