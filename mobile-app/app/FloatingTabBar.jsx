import { BlurView } from 'expo-blur';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChoreNavigation } from '../features/chores/index.js';
import AppIcon from '../shared/components/AppIcon.jsx';
import AppText from '../shared/components/AppText.jsx';
import Touchable from '../shared/components/Touchable.jsx';
import { useAppearance } from '../shared/theme/appearance.jsx';
import { MIN_TARGET_SIZE, RADIUS, SHADOW, SPACE, TAB_BAR } from '../shared/theme/tokens.js';

export default function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const { openNewChore } = useChoreNavigation();

  function renderTab(route, index) {
    const { title, icon } = descriptors[route.key].options;
    const isSelected = index === state.index;
    const color = isSelected ? 'brand' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={title}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name)}
        style={[
          styles.tab,
          index === state.routes.length / 2 && styles.tabAfterButton,
          isSelected && { backgroundColor: colors.brandTint },
        ]}
      >
        <AppIcon icon={icon} color={color} />
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.dock, { bottom: insets.bottom + TAB_BAR.bottomMargin }]}>
      <View style={styles.bar}>
        <BlurView tint={scheme} intensity={70} style={styles.blur} />
        <View
          role="tablist"
          style={[styles.tabs, { backgroundColor: colors.glass, borderColor: colors.divider }]}
        >
          {state.routes.map(renderTab)}
        </View>
        <Touchable
          label={t('chores.add')}
          onPress={openNewChore}
          style={[styles.addButton, { backgroundColor: colors.brand }]}
        >
          <AppIcon icon={Plus} color="onFill" size={24} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: TAB_BAR.sideMargin,
    pointerEvents: 'box-none',
  },
  // On the narrowest phones the labels need some of the side margin.
  bar: {
    width: '100%',
    minWidth: 304,
    maxWidth: 440,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.high,
  },
  blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADIUS.pill },
  tabs: {
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  // The add button is not a tab, so it sits over a gap in the tab list instead of inside it.
  tabAfterButton: { marginLeft: MIN_TARGET_SIZE + SPACE.sm },
  label: { fontSize: 11 },
  addButton: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
