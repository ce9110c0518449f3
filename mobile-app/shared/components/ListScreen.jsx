import { Platform, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { CENTERED_COLUMN, DURATION_MS, SPACE } from '../theme/tokens.js';
import BottomSpacer from './BottomSpacer.jsx';

// Rows slide into a gap, unless motion is reduced. In a browser it would force a layout per row.
const ROW_TRANSITION =
  Platform.OS === 'web' ? undefined : LinearTransition.duration(DURATION_MS.rowExit);

/** A list of items with a `key`. Only those within a screen of the viewport are rendered. */
export default function ListScreen(props) {
  return (
    <Animated.FlatList
      {...props}
      initialNumToRender={9}
      windowSize={3}
      itemLayoutAnimation={ROW_TRANSITION}
      contentContainerStyle={styles.content}
      ListFooterComponent={BottomSpacer}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
});
