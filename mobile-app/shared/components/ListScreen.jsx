import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens.js';
import BottomSpacer from './BottomSpacer.jsx';

// FlashList's default on phones; in a browser it would render twice as far off screen.
const DRAW_DISTANCE = 250;
// Anchoring would scroll the list after a row that moves to a later section.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** A recycling list of `{ key, type }` items; only the visible ones are rendered. */
export default function ListScreen(props) {
  const { width } = useWindowDimensions();
  const paddingHorizontal = SPACE.md + Math.max(0, width - MAX_CONTENT_WIDTH) / 2;
  return (
    <FlashList
      {...props}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      // FlashList throws if the data shrinks while its pool holds an off-screen row.
      maxItemsInRecyclePool={0}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal, paddingTop: SPACE.md }}
      ListFooterComponent={BottomSpacer}
    />
  );
}
