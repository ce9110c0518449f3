import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import IconDisc from '../../../shared/components/IconDisc.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';

export default function PairingHeader({ icon, title, message }) {
  return (
    <View style={styles.header}>
      <IconDisc icon={icon} size={96} />
      <AppText variant="display" headingLevel={1} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 12, padding: SPACE.md, paddingTop: SPACE.xl * 2 },
});
