import { useEffect, useRef, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useServices } from '../hooks/useServices.js';
import { useAppearance } from '../theme/appearance.jsx';
import { CENTERED_COLUMN, SHADOW, SPACE, TAB_BAR } from '../theme/tokens.js';
import Surface from './Surface.jsx';
import ToastRow from './ToastRow.jsx';

const RISE_KEYFRAMES = {
  from: { transform: [{ translateY: SPACE.lg }] },
  to: { transform: [{ translateY: 0 }] },
};

function ToastEntries() {
  const { toasts } = useServices();
  const { colors, durations } = useAppearance();
  const entries = useSyncExternalStore(toasts.subscribe, toasts.getEntries);
  const maxHeight = useWindowDimensions().height / 3;
  const scrollViewRef = useRef(null);

  return (
    <View role="status" style={styles.region}>
      {entries.length > 0 && (
        <Animated.View
          style={{ animationName: RISE_KEYFRAMES, animationDuration: durations.sheet }}
        >
          <Surface
            onLayout={({ nativeEvent }) => toasts.setHeight(nativeEvent.layout.height)}
            style={[
              styles.toast,
              { maxHeight, backgroundColor: colors.brandTint, borderColor: colors.brand },
            ]}
          >
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
            >
              {entries.map((entry) => (
                <ToastRow key={entry.id} entry={entry} onDismiss={toasts.dismiss} />
              ))}
            </ScrollView>
          </Surface>
        </Animated.View>
      )}
    </View>
  );
}

const TOAST_TYPE = 'entries';
const TOAST_CONFIG = { [TOAST_TYPE]: () => <ToastEntries /> };

/** Shows the toast queue's entries in one toast above the tab bar. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + TAB_BAR.bottomMargin + TAB_BAR.height + SPACE.sm;

  // It stays shown, and is empty between entries: a live region has to exist before its text.
  useEffect(() => {
    Toast.show({ type: TOAST_TYPE, bottomOffset });
  }, [bottomOffset]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type={TOAST_TYPE}
      position="bottom"
      autoHide={false}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  region: { ...CENTERED_COLUMN, paddingHorizontal: SPACE.md, pointerEvents: 'box-none' },
  toast: { paddingHorizontal: 0, paddingVertical: SPACE.xs, boxShadow: SHADOW.high },
});
