import { Platform, ScrollView, StyleSheet } from 'react-native';

import { CENTERED_COLUMN, SPACE } from '../theme/tokens.js';
import BottomSpacer from './BottomSpacer.jsx';

/** A scrolling column. On iOS it keeps the focused field above the keyboard; see also AppFrame. */
export default function ScrollScreen({ contentStyle, children }) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
      <BottomSpacer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
  },
});
